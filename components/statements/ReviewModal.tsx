import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import type { ReviewDecision } from '@domain/statements';
import { TextField } from '@/components/form/TextField';
import { FormModal } from '@/components/modals/FormModal';
import { RecordSummary } from '@/components/modals/RecordSummary';
import { InfoRow } from '@/components/ui/InfoRow';
import { MoneyText } from '@/components/ui/MoneyText';
import { useReviewStatement, type PagedStatement } from '@/hooks/useStatements';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { noteField, optionalNoteField } from '@/utils/formFields';

interface ReviewModalProps {
  statement: PagedStatement;
  decision: ReviewDecision;
  onClose: () => void;
}

export function ReviewModal({ statement, decision, onClose }: ReviewModalProps): ReactNode {
  const { t } = useTranslation();
  const { month } = statement;
  const isDispute = decision === 'disputed';
  const form = useSubmitForm({
    draftKey: `statement/${month}/${decision}`,
    schema: z.object({ comment: isDispute ? noteField : optionalNoteField }),
    defaultValues: { comment: '' },
    write: useReviewStatement(statement, decision),
    successMessage: t(`statements.decisions.${decision}.success`),
    onSuccess: onClose,
  });

  return (
    <FormModal
      title={t(`statements.decisions.${decision}.title`)}
      form={form}
      submitLabel={t(`statements.decisions.${decision}.action`)}
      isDestructive={isDispute}
      onClose={onClose}
    >
      <RecordSummary title={t('statements.monthTitle', { month })}>
        <InfoRow label={t('statements.closingBalance')}>
          <MoneyText cents={statement.closingBalanceCents} />
        </InfoRow>
      </RecordSummary>
      <TextField
        control={form.control}
        name="comment"
        type="note"
        label={t('statements.comment')}
        isRequired={isDispute}
      />
    </FormModal>
  );
}
