import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ROLES, type Role } from '@domain/enums';
import { FieldFrame, type FieldProps } from '@/components/form/FieldFrame';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { useAccentColor } from '@/context/AccentColorContext';

export function RecipientRolesField<Values extends FieldValues>({
  control,
  name,
  ...frameProps
}: Omit<FieldProps<Values>, 'disabled'>): ReactNode {
  const { t } = useTranslation();
  const accentColor = useAccentColor();
  const { field, fieldState } = useController({ control, name });
  const selectedRoles: Role[] = field.value;

  function setRoleSelected(changedRole: Role, isSelected: boolean): void {
    field.onChange(
      ROLES.filter((role) => (role === changedRole ? isSelected : selectedRoles.includes(role))),
    );
  }

  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <RowGroup>
        {ROLES.map((role) => {
          const isSelected = selectedRoles.includes(role);
          const label = t(`common.roles.${role}`);
          return (
            <Touchable
              key={role}
              role="checkbox"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => setRoleSelected(role, !isSelected)}
              style={styles.row}
            >
              <Icon
                name={isSelected ? 'checkbox' : 'square-outline'}
                size={24}
                color={isSelected ? accentColor : colors.textSecondary}
              />
              <AppText style={styles.label}>{label}</AppText>
            </Touchable>
          );
        })}
      </RowGroup>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap },
  label: { flex: 1 },
});
