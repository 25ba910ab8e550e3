import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ROLES, type Role } from '@domain/enums';
import { FilterBar } from '@/components/shared/FilterBar';
import type { HeaderAction } from '@/components/shared/Header';
import { RecordList } from '@/components/shared/RecordList';
import { TabScreen } from '@/components/shared/TabScreen';
import { FilterChips } from '@/components/ui/FilterChips';
import { SearchBar } from '@/components/ui/SearchBar';
import { UserCard } from '@/components/users/UserCard';
import { useUserList } from '@/hooks/useUsers';

export default function UsersScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const [role, setRole] = useState<Role>();
  const query = useUserList({ search, role });
  const inviteAction: HeaderAction = {
    icon: 'person-add',
    label: t('users.invite'),
    onPress: () => router.push('/users/new'),
  };

  return (
    <TabScreen name="users" section="users" subtitle={t('users.subtitle')} actions={[inviteAction]}>
      <FilterBar>
        <SearchBar placeholder={t('users.searchPlaceholder')} onSearch={setSearch} />
        <FilterChips
          options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
          value={role}
          onChange={setRole}
        />
      </FilterBar>
      <RecordList
        query={query}
        items={query.data?.items}
        renderItem={(user) => <UserCard user={user} />}
        emptyState={{ icon: 'people-outline', title: t('users.emptyTitle'), action: inviteAction }}
        isFiltered={Boolean(search ?? role)}
      />
    </TabScreen>
  );
}
