export const colors = {
  page: '#F9FAFB',
  surface: '#FFFFFF',
  text: '#1F2937',
  textSecondary: '#6B7280',
  textOnAccent: '#FFFFFF',
  border: '#E5E7EB',
  inputBorder: '#D1D5DB',
  iconMuted: '#9CA3AF',
  danger: '#DC2626',
  warning: '#B45309',
  success: '#047857',
  backdrop: 'rgba(17, 24, 39, 0.5)',
  photoBackdrop: '#000000',
  headerButton: 'rgba(255, 255, 255, 0.2)',
  income: '#3B82F6',
  expense: '#F59E0B',
  profit: '#10B981',
} as const;

/** Header colors. White text reaches a contrast of 4.5:1 on each. */
export const sectionColors = {
  clients: '#2563EB',
  stores: '#4F46E5',
  contracts: '#7C3AED',
  users: '#7C3AED',
  bills: '#C2410C',
  reports: '#047857',
  menu: '#047857',
  notifications: '#B45309',
  settings: '#6B7280',
} as const;
export type Section = keyof typeof sectionColors;

export const tones = {
  blue: { text: '#1D4ED8', background: '#DBEAFE' },
  green: { text: '#047857', background: '#D1FAE5' },
  amber: { text: '#92400E', background: '#FEF3C7' },
  red: { text: '#B91C1C', background: '#FEE2E2' },
  purple: { text: '#6D28D9', background: '#EDE9FE' },
  gray: { text: '#4B5563', background: '#F3F4F6' },
} as const;
export type Tone = keyof typeof tones;

/** From not yet due to over 90 days overdue. */
export const agingColors = {
  notDueCents: '#3B82F6',
  days1To30Cents: '#FBBF24',
  days31To60Cents: '#F97316',
  days61To90Cents: '#DC2626',
  over90DaysCents: '#7F1D1D',
} as const;

export const spacing = { tiny: 4, small: 8, cardGap: 12, gutter: 16, sectionGap: 24 } as const;
export const radii = { control: 8, card: 12, dialog: 16, pill: 999 } as const;
export const sizes = { touchTarget: 44, control: 48, menuRow: 56 } as const;
export const cardShadow = '0 1px 2px rgba(0, 0, 0, 0.08)';

export const typography = {
  largeTitle: { fontSize: 28, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 20, fontWeight: '700' },
  heading: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 16 },
  bodyStrong: { fontSize: 16, fontWeight: '600' },
  label: { fontSize: 14, fontWeight: '600' },
  secondary: { fontSize: 14, color: colors.textSecondary },
  caption: { fontSize: 13, color: colors.textSecondary },
  badge: { fontSize: 12, fontWeight: '600' },
  iconLabel: { fontSize: 11, lineHeight: 16 },
} as const;
