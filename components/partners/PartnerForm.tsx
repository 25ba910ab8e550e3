import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import type { Write } from '@/hooks/useWrite';
import type { Partner } from '@/services/api/partners';
import { nameField, phoneField, sharePctField } from '@/utils/formFields';
import { navigateBack } from '@/utils/navigation';

const partnerSchema = z.object({
  name: nameField,
  contactPhone: phoneField,
  defaultSharePct: sharePctField,
});

interface PartnerFormProps {
  /** Undefined for a new partner. */
  partner?: Partner;
  write: Write<z.output<typeof partnerSchema>, Partner>;
}

export function PartnerForm({ partner, write }: PartnerFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useSubmitForm({
    draftKey: `partner/${partner?.id ?? 'new'}`,
    schema: partnerSchema,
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
        isRequired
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
