import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import type { SubmitStatus } from '@/hooks/useSubmitForm';

/** Tells the user that the form opened with a stored draft, and offers to discard it. */
export function DraftNotice({ form }: { form: SubmitStatus }): ReactNode {
  const { t } = useTranslation();
  if (!form.restoredDraft) return null;
  return (
    <Notice
      tone={form.restoredDraft === 'unconfirmed' ? 'amber' : 'blue'}
      message={t(`common.draft.${form.restoredDraft}`)}
      action={{ label: t('common.draft.discard'), onPress: form.discardDraft }}
    />
  );
}
