import type { PaperDocument } from '@kalitka/api-types';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { IconTile } from '@/shared/components/ui/icon';
import { Row } from '@/shared/components/ui/row';
import { Section } from '@/shared/components/ui/section';
import { Text } from '@/shared/components/ui/text';
import { formatDate } from '@/shared/format/dates';
import { useLocale } from '@/shared/i18n/use-locale';

export function DocumentsSection({ documents }: { documents: PaperDocument[] }): ReactNode {
  const { t, language } = useLocale();
  return (
    <Section title={t('billing.documents.title')}>
      {documents.length === 0 && <Text color="mutedText">{t('billing.documents.empty')}</Text>}
      {documents.map(({ id, title, receivedAt }, index) => (
        <Row
          key={id}
          leading={
            receivedAt ? (
              <IconTile icon={FileCheck} tone="primary" />
            ) : (
              <IconTile icon={FileX} tone="warning" />
            )
          }
          title={title}
          subtitle={
            receivedAt
              ? t('billing.documents.received', { date: formatDate(receivedAt, language) })
              : t('billing.documents.missing')
          }
          subtitleColor={receivedAt ? 'mutedText' : 'warning'}
          isLast={index === documents.length - 1}
        />
      ))}
    </Section>
  );
}
