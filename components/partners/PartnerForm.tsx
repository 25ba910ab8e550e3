import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { FormScreen } from '@/components/form/FormScreen';
import { optionalPhoneField } from '@/components/form/optionalPhoneField';
import { TextField } from '@/components/form/TextField';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import type { Write } from '@/hooks/useWrite';
import type { Partner } from '@/services/api/partners';
import type { BodyOf } from '@/services/api/types';
import { nameField, phoneField, sharePctField } from '@/utils/formFields';
import { navigateBack } from '@/utils/navigation';

interface PartnerFormProps {
  /** Undefined for a new partner. */
  partner?: Partner;
  write: Write<BodyOf<'createPartner'>, Partner>;
}

export function PartnerForm({ partner, write }: PartnerFormProps): ReactNode {
  const { t } = useTranslation();
  // An imported partner has no phone number, and can be edited before anyone knows it.
  const isPhoneRequired = partner?.contactPhone !== '';
  const form = useSubmitForm({
    draftKey: `partner/${partner?.id ?? 'new'}`,
    schema: z.object({
      name: nameField,
      contactPhone: isPhoneRequired ? phoneField : optionalPhoneField,
      defaultSharePct: sharePctField,
    }),
    defaultValues: {
      name: partner?.name ?? '',
      contactPhone: partner?.contactPhone ?? '',
      defaultSharePct: String(partner?.defaultSharePct ?? ''),
    },
    write,
    successMessage: t('partners.saved'),
    onSuccess: navigateBack,
  });
  const { control } = form;

  return (
    <FormScreen
      section="users"
      title={partner ? t('partners.edit') : t('partners.new')}
      subtitle={partner?.name}
      form={form}
      submitLabel={t('common.save')}
    >
      <TextField control={control} name="name" label={t('partners.name')} isRequired />
      <TextField
        control={control}
        name="contactPhone"
        type="phone"
        label={t('clients.contactPhone')}
        isRequired={isPhoneRequired}
      />
      <TextField
        control={control}
        name="defaultSharePct"
        type="decimal"
        label={t('partners.defaultShare')}
        hint={t('partners.defaultShareHint')}
        isRequired
      />
    </FormScreen>
  );
}
