import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';

interface AddRecordLinkProps {
  label: string;
  href: Href;
}

/** The accessory of a card's title that opens the form for a related record. */
export function AddRecordLink({ label, href }: AddRecordLinkProps): ReactNode {
  return (
    <Button
      variant="link"
      icon="add"
      label={label}
      onPress={() => router.push(href)}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's padding, so that it does not push the title down.
  link: { marginVertical: -spacing.small },
});
