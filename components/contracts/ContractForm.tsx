import type { ReactNode } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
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
  const form = useSubmitForm({ ...formOptions, schema: contractSchema });
  return (
    <FormScreen
      section="contracts"
      title={title}
      subtitle={subtitle}
      form={form}
      submitLabel={submitLabel}
    >
      {children}
      <ContractPartyFields form={form} lockedFields={lockedFields} />
      <ContractTermFields control={form.control} lockedFields={lockedFields} />
      <ProfitPreview control={form.control} />
    </FormScreen>
  );
}
