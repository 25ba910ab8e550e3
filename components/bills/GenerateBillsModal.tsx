import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { bindWriteValues } from '@/components/modals/bindWriteValues';
import { FormModal } from '@/components/modals/FormModal';
import { RecordSummary } from '@/components/modals/RecordSummary';
import { QueryPlaceholder } from '@/components/shared/QueryPlaceholder';
import { InfoRow } from '@/components/ui/InfoRow';
import { MoneyText } from '@/components/ui/MoneyText';
import { Notice } from '@/components/ui/Notice';
import { useGenerateBills, useGenerationPreview } from '@/hooks/useBills';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import type { GenerationPreview } from '@/services/api/bills';
import { formatMonth } from '@/utils/format';

interface GenerateBillsModalProps {
  month: string;
  onClose: () => void;
}

function PreviewRows({ preview }: { preview: GenerationPreview }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {preview.kinds
        .filter(({ billCount }) => billCount > 0)
        .map(({ kind, billCount, amountCents }) => (
          <InfoRow key={kind} label={`${t(`bills.tabs.${kind}`)} (${billCount})`}>
            <MoneyText cents={amountCents} />
          </InfoRow>
        ))}
      <Notice message={t('bills.preview', { count: preview.billCount })} />
    </>
  );
}

export function GenerateBillsModal({ month, onClose }: GenerateBillsModalProps): ReactNode {
  const { t } = useTranslation();
  const previewQuery = useGenerationPreview(month);
  const form = useSubmitForm({
    draftKey: `bills/generate/${month}`,
    // `month` is not a form value, because the dialog has no field that could show its error.
    schema: z.object({}),
    defaultValues: {},
    write: bindWriteValues(useGenerateBills(), { month }),
    successMessage: ({ createdCount }) => t('bills.generated', { count: createdCount }),
    onSuccess: onClose,
  });
  return (
    <FormModal
      title={t('bills.generateTitle')}
      form={form}
      submitLabel={t('bills.generate')}
      isSubmitDisabled={!previewQuery.isSuccess || previewQuery.isFetching}
      onClose={onClose}
    >
      <RecordSummary title={formatMonth(month)} subtitle={t('bills.generateEffect')} />
      {previewQuery.isSuccess ? (
        <PreviewRows preview={previewQuery.data} />
      ) : (
        <QueryPlaceholder query={previewQuery} isCompact />
      )}
    </FormModal>
  );
}
