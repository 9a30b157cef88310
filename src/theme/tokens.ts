export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const RADII = { tile: 14, card: 20, raised: 24, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const DURATIONS_MS = { short: 180, medium: 260, long: 500 } as const;

export const FONT_FAMILIES = {
  regular: 'ReadexPro_400Regular',
  medium: 'ReadexPro_500Medium',
  semibold: 'ReadexPro_600SemiBold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  hero: { fontSize: 42, lineHeight: 54, fontFamily: FONT_FAMILIES.semibold },
  title: { fontSize: 26, lineHeight: 36, fontFamily: FONT_FAMILIES.semibold },
  heading: { fontSize: 20, lineHeight: 29, fontFamily: FONT_FAMILIES.semibold },
  section: { fontSize: 17, lineHeight: 25, fontFamily: FONT_FAMILIES.semibold },
  body: { fontSize: 15, lineHeight: 22, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 15, lineHeight: 22, fontFamily: FONT_FAMILIES.medium },
  caption: { fontSize: 13, lineHeight: 19, fontFamily: FONT_FAMILIES.regular },
  tab: { fontSize: 11, lineHeight: 16, fontFamily: FONT_FAMILIES.regular },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;
