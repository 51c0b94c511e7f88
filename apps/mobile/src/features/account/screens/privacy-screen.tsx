import BookUser from 'lucide-react-native/icons/book-user';
import CreditCard from 'lucide-react-native/icons/credit-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import Send from 'lucide-react-native/icons/send';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { StackHeader } from '@/shared/components/screen/header';
import { ScreenActions, ScrollScreen } from '@/shared/components/screen/scroll-screen';
import { Button } from '@/shared/components/ui/button';
import { Section } from '@/shared/components/ui/section';
import { useLocale } from '@/shared/i18n/use-locale';
import { goBack } from '@/shared/lib/navigation';

import { Explanation } from '../components/explanation';

/** These texts describe the server's tables and access rules, and must change with them. */
const sections = [
  {
    name: 'stored',
    topics: [
      { name: 'login', icon: KeyRound },
      { name: 'records', icon: BookUser },
      { name: 'submissions', icon: Send },
      { name: 'notCollected', icon: CreditCard },
    ],
  },
  {
    name: 'access',
    topics: [
      { name: 'board', icon: Landmark },
      { name: 'members', icon: Users },
      { name: 'operator', icon: Server },
      { name: 'unconfirmed', icon: MailWarning },
    ],
  },
  {
    name: 'removal',
    topics: [
      { name: 'phone', icon: Smartphone },
      { name: 'server', icon: Trash },
    ],
  },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <ScrollScreen header={<StackHeader title={t('account.privacy.title')} />}>
      {sections.map((section) => (
        <Section key={section.name} title={t(`account.privacy.sections.${section.name}`)}>
          {section.topics.map(({ name, icon }) => (
            <Explanation
              key={name}
              icon={icon}
              tone="primary"
              title={t(`account.privacy.${name}.title`)}
              text={t(`account.privacy.${name}.text`)}
            />
          ))}
        </Section>
      ))}
      <ScreenActions>
        <Button label={t('common.close')} variant="secondary" onPress={goBack} />
      </ScreenActions>
    </ScrollScreen>
  );
}
