import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import type { Write } from '@/hooks/useWrite';
import type { ContractDetail } from '@/services/api/contracts';
import { ContractPartyFields } from './ContractPartyFields';
import {
  contractSchema,
  type ContractFormValues,
  type ContractTerms,
  type LockedFields,
} from './contractSchema';
import { ContractTermFields } from './ContractTermFields';
import { ProfitPreview } from './ProfitPreview';
import { ProfitSummary } from './ProfitSummary';

interface ContractFormProps {
  title: string;
  subtitle: string;
  draftKey: string;
  defaultValues: ContractFormValues;
  lockedFields?: LockedFields;
  write: Write<ContractTerms, ContractDetail>;
  submitLabel: string;
  successMessage: string;
  onSuccess: (contract: ContractDetail) => void;
  /** Notices above the fields, such as why `lockedFields` are locked. */
  children?: ReactNode;
}

/** The form for creating, editing and renewing a contract. */
export function ContractForm({
  title,
  subtitle,
  lockedFields = [],
  submitLabel,
  children,
  ...formOptions
}: ContractFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useSubmitForm({ ...formOptions, schema: contractSchema });
  return (
    <FormScreen
      section="contracts"
      title={title}
      subtitle={subtitle}
      form={form}
      submitLabel={submitLabel}
      summary={<ProfitSummary control={form.control} />}
    >
      {children}
      <TextField
        control={form.control}
        name="number"
        type="code"
        label={t('contracts.number')}
        isRequired
      />
      <ContractPartyFields form={form} lockedFields={lockedFields} />
      <ContractTermFields control={form.control} lockedFields={lockedFields} />
      <ProfitPreview control={form.control} />
    </FormScreen>
  );
}
