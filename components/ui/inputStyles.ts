import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '@/constants/theme';

/** The frame that text inputs, pickers and the search bar share. */
export const inputStyles = StyleSheet.create({
  frame: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.cardGap,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  invalidFrame: { borderColor: colors.danger },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  text: { ...typography.body, color: colors.text },
});
