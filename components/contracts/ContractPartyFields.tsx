import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ClientPicker } from '@/components/clients/ClientPicker';
import { RecordField } from '@/components/form/RecordField';
import { PartnerPicker } from '@/components/partners/PartnerPicker';
import { StorePicker } from '@/components/stores/StorePicker';
import type { SubmitForm } from '@/hooks/useSubmitForm';
import type { Partner } from '@/services/api/partners';
import type { Store } from '@/services/api/stores';
import { toPickedRecord } from '@/utils/formFields';
import { ContractPicker } from './ContractPicker';
import type { ContractFormValues, ContractTerms, LockedFields } from './contractSchema';

interface ContractPartyFieldsProps {
  form: SubmitForm<ContractFormValues, ContractTerms>;
  lockedFields: LockedFields;
}

/** The client, store, parent and partner pickers. Each choice fills in or clears those after it. */
export function ContractPartyFields({
  form: { control, setValue },
  lockedFields,
}: ContractPartyFieldsProps): ReactNode {
  const { t } = useTranslation();
  const clientId = useWatch({ control, name: 'clientId' })?.id;
  const isPartnerLocked = lockedFields.includes('partnerId');

  function clearClientRecords(): void {
    setValue('storeId', null);
    setValue('parentId', null);
    setValue('partnerId', null);
  }

  function applyStorePartner(store: Store | null): void {
    if (!store) return;
    setValue('partnerId', toPickedRecord(store.partnerId, store.partnerName));
    if (store.partnerDefaultSharePct !== null) {
      setValue('partnerSharePct', String(store.partnerDefaultSharePct));
    }
  }

  function applyDefaultShare(partner: Partner | null): void {
    if (partner) setValue('partnerSharePct', String(partner.defaultSharePct));
  }

  return (
    <>
      <RecordField
        control={control}
        name="clientId"
        label={t('clients.client')}
        renderPicker={(props) => <ClientPicker {...props} />}
        onPick={clearClientRecords}
        disabled={lockedFields.includes('clientId')}
        isRequired
      />
      <RecordField
        control={control}
        name="storeId"
        label={t('stores.store')}
        disabled={!clientId || lockedFields.includes('storeId')}
        onPick={applyStorePartner}
        renderPicker={(props) => <StorePicker {...props} clientId={clientId} />}
      />
      <RecordField
        control={control}
        name="parentId"
        label={t('contracts.parent')}
        disabled={!clientId}
        renderPicker={(props) => (
          <ContractPicker {...props} filter={{ clientId, canBeParent: true }} />
        )}
      />
      <RecordField
        control={control}
        name="partnerId"
        label={t('common.roles.partner')}
        disabled={isPartnerLocked}
        hint={isPartnerLocked ? t('contracts.partnerLockedHint') : undefined}
        onPick={applyDefaultShare}
        renderPicker={(props) => <PartnerPicker {...props} />}
      />
    </>
  );
}
