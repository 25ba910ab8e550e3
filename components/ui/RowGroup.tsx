import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of `ListRow`s with dividers between them. */
export function RowGroup({ title, children }: RowGroupProps): ReactNode {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText variant="label" role="heading" color={colors.textSecondary}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.small },
  card: { gap: 0, paddingVertical: 0 },
});
