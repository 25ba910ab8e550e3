import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { FormModal } from '@/components/modals/FormModal';
import { RecordSummary } from '@/components/modals/RecordSummary';
import { useGenerateBills } from '@/hooks/useBills';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { formatMonth } from '@/utils/format';
import { monthField } from '@/utils/formFields';

const generationSchema = z.object({ month: monthField });

interface GenerateBillsModalProps {
  month: string;
  onClose: () => void;
}

export function GenerateBillsModal({ month, onClose }: GenerateBillsModalProps): ReactNode {
  const { t } = useTranslation();
  const form = useSubmitForm({
    draftKey: `bills/generate/${month}`,
    schema: generationSchema,
    defaultValues: { month },
    write: useGenerateBills(),
    successMessage: ({ createdCount }) => t('bills.generated', { count: createdCount }),
    onSuccess: onClose,
  });
  return (
    <FormModal
      title={t('bills.generateTitle')}
      form={form}
      submitLabel={t('bills.generate')}
      onClose={onClose}
    >
      <RecordSummary title={formatMonth(month)} subtitle={t('bills.generateEffect')} />
    </FormModal>
  );
}
