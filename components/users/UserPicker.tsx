import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Role } from '@domain/enums';
import { PickerSheet, type PickerProps } from '@/components/form/PickerSheet';
import { useUserList } from '@/hooks/useUsers';
import type { VisibleUser } from '@/services/api/users';

interface UserPickerProps extends PickerProps<VisibleUser> {
  role: Role;
}

/** Picks one of the active users who have `role`. */
export function UserPicker({ role, ...props }: UserPickerProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const query = useUserList({ search, role, active: true });
  return (
    <PickerSheet
      {...props}
      query={query}
      items={query.data?.items}
      search={search}
      onSearch={setSearch}
      describeItem={({ displayName }) => ({ title: displayName })}
      emptyMessage={t('users.pickerEmpty')}
    />
  );
}
