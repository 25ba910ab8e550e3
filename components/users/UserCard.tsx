import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { sectionColors, spacing } from '@/constants/theme';
import type { VisibleUser } from '@/services/api/users';
import { joinDetails } from '@/utils/format';

export function UserCard({ user }: { user: VisibleUser }): ReactNode {
  const { t } = useTranslation();
  const account = 'email' in user ? user : undefined;
  return (
    <Card onPress={() => router.push(`/users/${user.id}`)} style={styles.card}>
      <Avatar name={user.displayName} />
      <View style={styles.details}>
        <AppText variant="heading">{user.displayName}</AppText>
        <AppText variant="secondary">{account?.email}</AppText>
        <AppText variant="label" color={sectionColors.users}>
          {joinDetails(t(`common.roles.${user.role}`), account?.partnerName)}
        </AppText>
      </View>
      {account?.active === false && <Badge label={t('users.disabled')} tone="gray" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap },
  details: { flex: 1, gap: 2 },
});
