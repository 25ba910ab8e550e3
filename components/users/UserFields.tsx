import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { ROLES } from '@domain/enums';
import { ChoiceField } from '@/components/form/ChoiceField';
import type { FieldProps } from '@/components/form/FieldFrame';
import { RecordField } from '@/components/form/RecordField';
import { TextField } from '@/components/form/TextField';
import { PartnerPicker } from '@/components/partners/PartnerPicker';
import { emailField, nameField, optionalPickedIdField } from '@/utils/formFields';

export const userSchema = z.object({
  email: emailField,
  displayName: nameField,
  role: z.enum(ROLES),
  partnerId: optionalPickedIdField,
});

export function UserFields({
  control,
  emailHint,
}: Pick<FieldProps<z.input<typeof userSchema>>, 'control'> & { emailHint?: string }): ReactNode {
  const { t } = useTranslation();
  const role = useWatch({ control, name: 'role' });
  const roleOptions = ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }));
  return (
    <>
      <TextField
        control={control}
        name="email"
        type="email"
        label={t('account.workEmail')}
        hint={emailHint}
        isRequired
      />
      <TextField control={control} name="displayName" label={t('users.name')} isRequired />
      <ChoiceField
        control={control}
        name="role"
        label={t('users.role')}
        options={roleOptions}
        hint={t(`users.roleHints.${role}`)}
        isRequired
      />
      {role === 'partner' && (
        <RecordField
          control={control}
          name="partnerId"
          label={t('common.roles.partner')}
          renderPicker={(props) => <PartnerPicker {...props} />}
          isRequired
        />
      )}
    </>
  );
}
