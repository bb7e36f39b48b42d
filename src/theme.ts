/** Every color, size and font of the screens. LOOK.md says why. */
export const palette = {
  page: '#FDFBF7',
  card: '#F4EFE0',
  raised: '#FFFFFF',
  hero: '#E9D8BC',
  text: '#4A3728',
  secondaryText: '#5E5047',
  action: '#3B5F3F',
  onAction: '#FFFFFF',
  selected: '#D5E5D6',
  onSelected: '#2E5A30',
  caution: '#F0E2CE',
  onCaution: '#5C3D1F',
  error: '#BA1A1A',
  errorGround: '#FFDAD6',
  onErrorGround: '#7A0C0C',
  muted: '#E4DDD0',
  border: '#8B7355',
  hairline: '#DDD4C5',

  backdrop: 'rgba(46, 34, 24, 0.55)',
} as const;

/** A ground and the text on it. */
export const tones = {
  good: { backgroundColor: palette.selected, color: palette.onSelected },
  caution: { backgroundColor: palette.caution, color: palette.onCaution },
  error: { backgroundColor: palette.errorGround, color: palette.onErrorGround },
  muted: { backgroundColor: palette.muted, color: palette.text },
  plain: { backgroundColor: palette.page, color: palette.text },
} as const;
export type Tone = keyof typeof tones;

export const fonts = {
  serif: 'Lora_600SemiBold',
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
} as const;

export const textStyles = {
  figure: { fontFamily: fonts.serif, fontSize: 34, lineHeight: 42 },
  heading: { fontFamily: fonts.serif, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: fonts.serif, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 20 },
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { field: 12, card: 24, pill: 999 } as const;

export const size = {
  touch: 48,
  chip: 40,
  icon: 24,
  smallIcon: 20,
  tick: 16,
  avatar: 44,
  figureColumn: 64,
  fab: 60,
  picture: 132,
  line: 2,
  treeFork: 16,
  tapShield: 64,
  menu: 280,
  plot: 340,
  halfButton: 108,
  halfField: 152,
  notes: 96,
  maxPage: 640,
} as const;

export const faintShadow = { boxShadow: '0 1px 3px rgba(74, 55, 40, 0.14)' } as const;
