import BookUser from 'lucide-react-native/icons/book-user';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { StackHeader } from '@/shared/components/screen/header';
import { ScreenActions, ScrollScreen } from '@/shared/components/screen/scroll-screen';
import { Button } from '@/shared/components/ui/button';
import { ErrorNotice } from '@/shared/components/ui/notice';
import { Sheet } from '@/shared/components/ui/sheet';
import { PasswordField } from '@/shared/components/ui/text-field';
import { useLocale } from '@/shared/i18n/use-locale';
import { useSession } from '@/shared/session/session';

import { Explanation } from '../components/explanation';
import { useDeletionForm } from '../lib/use-deletion-form';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useLocale();
  const email = useSession()?.email;
  const { form, submit, isSubmitting, formError } = useDeletionForm();
  const [isReviewing, setIsReviewing] = useState(false);

  async function openReview(): Promise<void> {
    if (!(await form.trigger())) return;
    Keyboard.dismiss();
    setIsReviewing(true);
  }

  function confirmDeletion(): void {
    setIsReviewing(false);
    submit();
  }

  return (
    <ScrollScreen header={<StackHeader title={t('account.deletion.title')} />}>
      <Explanation
        icon={Trash}
        tone="danger"
        title={t('account.deletion.removed.title')}
        text={t('account.deletion.removed.text')}
      />
      <Explanation
        icon={BookUser}
        title={t('account.deletion.kept.title')}
        text={t('account.deletion.kept.text')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('account.deletion.passwordHint')}
        autoComplete="current-password"
        returnKeyType="done"
        onSubmitEditing={() => void openReview()}
      />
      <ScreenActions>
        <ErrorNotice message={formError} />
        <Button
          label={t('account.deletion.action')}
          variant="danger"
          isLoading={isSubmitting}
          onPress={() => void openReview()}
        />
      </ScreenActions>
      <Sheet
        isVisible={isReviewing}
        title={t('account.deletion.reviewTitle')}
        text={t('account.deletion.reviewText', { email })}
        action={{
          label: t('account.deletion.confirm'),
          variant: 'danger',
          onPress: confirmDeletion,
        }}
        closeLabel={t('account.deletion.cancel')}
        onClose={() => setIsReviewing(false)}
      />
    </ScrollScreen>
  );
}
