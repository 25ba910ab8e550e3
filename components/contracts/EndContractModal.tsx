import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { countCycles } from '@domain/billingSchedule';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { FormModal } from '@/components/modals/FormModal';
import { Notice } from '@/components/ui/Notice';
import { useEndContract } from '@/hooks/useContracts';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import type { Contract } from '@/services/api/contracts';
import { getToday } from '@/utils/companyTime';
import { dateField, noteField } from '@/utils/formFields';
import { ContractSummary } from './ContractSummary';

const endSchema = z.object({ endDate: dateField, reason: noteField });

interface EndContractModalProps {
  contract: Contract;
  onClose: () => void;
}

export function EndContractModal({ contract, onClose }: EndContractModalProps): ReactNode {
  const { t } = useTranslation();
  const today = getToday();
  const maxDate = contract.endDate < today ? contract.endDate : today;
  const form = useSubmitForm({
    draftKey: `contract/${contract.id}/end`,
    schema: endSchema,
    defaultValues: { endDate: maxDate, reason: '' },
    write: useEndContract(contract),
    successMessage: t('contracts.ended'),
    onSuccess: onClose,
  });
  const { control } = form;
  const endDate = useWatch({ control, name: 'endDate' });
  const droppedCycleCount = countCycles(contract) - countCycles({ ...contract, endDate });

  return (
    <FormModal
      title={t('contracts.end')}
      form={form}
      submitLabel={t('common.confirm')}
      isDestructive
      onClose={onClose}
    >
      <ContractSummary contract={contract} />
      <DateField
        control={control}
        name="endDate"
        label={t('contracts.endDate')}
        hint={t('contracts.endHint')}
        maxDate={maxDate}
        isRequired
      />
      <Notice tone="amber" message={t('contracts.endEffect', { count: droppedCycleCount })} />
      <TextField
        control={control}
        name="reason"
        type="note"
        label={t('common.reason')}
        isRequired
      />
    </FormModal>
  );
}
