export const colors = {
  primary: '#047857',
  primaryDark: '#064E3B',
  primaryText: '#065F46',
  tint: '#ECFDF5',
  tintStrong: '#D1FAE5',
  text: '#111827',
  textLabel: '#374151',
  textSecondary: '#4B5563',
  textMuted: '#6B7280',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#E3F7EE',
  headerButton: 'rgba(255, 255, 255, 0.16)',
  border: '#D1D5DB',
  divider: '#EEF0F3',
  page: '#F3F4F6',
  card: '#FFFFFF',
  disabled: '#E5E7EB',
  error: '#B91C1C',
  scrim: '#111827',
  overlay: 'rgba(17, 24, 39, 0.94)',
  overlayAction: '#6EE7B7',
  transparent: 'transparent',
};

export const tones = {
  neutral: { background: '#F3F4F6', text: '#374151' },
  info: { background: '#DBEAFE', text: '#1E40AF' },
  accent: { background: '#EDE9FE', text: '#5B21B6' },
  success: { background: colors.tintStrong, text: colors.primaryText },
  warning: { background: '#FEF3C7', text: '#92400E' },
  danger: { background: '#FEE2E2', text: '#991B1B' },
  tint: { background: colors.tint, text: colors.primaryText },
  muted: { background: colors.disabled, text: colors.textLabel },
};

export const brandColorPresets = {
  Emerald: '#047857',
  Forest: '#14532D',
  Moss: '#4D7C0F',
  Teal: '#0E7490',
  Navy: '#1E3A5F',
  Gold: '#EAB308',
  Clay: '#C2410C',
  Brick: '#991B1B',
  Bark: '#713F12',
  Slate: '#334155',
};

export const typography = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  amount: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  bodyLarge: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '500',
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
};

/** Upper bounds on the system text size, as multiples of the base size. */
export const fontScaleLimits = { chrome: 1.3, largeText: 1.5, default: 2 };

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const radii = {
  xs: 4,
  sm: 8,
  field: 12,
  card: 16,
  sheet: 20,
  pill: 999,
};

export const sizes = {
  hairline: 1,
  swatch: 12,
  iconSmall: 18,
  icon: 22,
  iconLarge: 28,
  chip: 38,
  touchTarget: 44,
  field: 48,
  button: 50,
  multilineField: 104,
  avatarSmall: 36,
  avatar: 44,
  logo: 52,
  thumbnail: 56,
  thumbnailLarge: 64,
  appMark: 72,
  illustration: 112,
  launchIcon: 120,
  createButton: 54,
  headerOverlap: 36,
  contentMaxWidth: 640,
};

export const shadows = {
  card: { boxShadow: '0 1px 4px rgba(17, 24, 39, 0.08)' },
  bar: { boxShadow: '0 -2px 12px rgba(17, 24, 39, 0.1)' },
  floating: { boxShadow: '0 3px 10px rgba(17, 24, 39, 0.25)' },
};

export const opacities = { pressed: 0.65, disabled: 0.45, scrim: 0.55 };

/** Milliseconds. */
export const durations = {
  toggle: 140,
  sheet: 220,
  pulse: 900,
  toast: 3000,
  toastWithAction: 7000,
};

/** `color` is a key of `colors` or any color string. */
export const resolveColor = color => colors[color] ?? color;
