export const LIGHT_COLORS = {
  background: '#F5F6FB',
  card: '#FFFFFF',
  text: '#14162B',
  textSecondary: '#62667F',
  border: '#E4E6F0',
  field: '#E9EBF4',
  /** The selected segment, raised above `field`. */
  thumb: '#FFFFFF',
  switchTrack: '#C9CDDE',
  primary: '#4560E6',
  primaryFill: '#4560E6',
  primaryTint: '#E6EAFD',
  onPrimaryTint: '#3349C4',
  positive: '#15803D',
  positiveTint: '#E1F3E7',
  onPositiveTint: '#11692F',
  negative: '#D4183D',
  negativeFill: '#D4183D',
  negativeTint: '#FCE6EA',
  onNegativeTint: '#B01232',
  warning: '#B45309',
  warningTint: '#FDF0D9',
  onWarningTint: '#92400E',
  /** Text and icons on `primaryFill`, `negativeFill` and the gradient. */
  onFill: '#FFFFFF',
  /** A control's background on the gradient. */
  translucentFill: '#FFFFFF2E',
  /** The same, darkened so that a text label keeps its contrast. */
  shadedFill: '#14162B38',
  backdrop: '#0B0D1A',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0F1117',
  card: '#1A1D27',
  text: '#F3F4F8',
  textSecondary: '#9CA1B8',
  border: '#2A2E3C',
  field: '#252936',
  thumb: '#3A4054',
  switchTrack: '#454B60',
  primary: '#8CA0FF',
  primaryFill: '#4560E6',
  primaryTint: '#232946',
  onPrimaryTint: '#A3B3FF',
  positive: '#4ADE80',
  positiveTint: '#1B3529',
  onPositiveTint: '#4ADE80',
  negative: '#F87171',
  negativeFill: '#D4183D',
  negativeTint: '#3A222A',
  onNegativeTint: '#FB9191',
  warning: '#FBBF24',
  warningTint: '#352D19',
  onWarningTint: '#FBBF24',
  onFill: '#FFFFFF',
  translucentFill: '#FFFFFF2E',
  shadedFill: '#14162B59',
  backdrop: '#000000',
};

export type Tone = 'neutral' | 'primary' | 'positive' | 'negative' | 'warning';

/** Background and foreground pairs with a contrast ratio of at least 4.5. */
export const TONE_COLORS: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  neutral: { background: 'field', foreground: 'textSecondary' },
  primary: { background: 'primaryTint', foreground: 'onPrimaryTint' },
  positive: { background: 'positiveTint', foreground: 'onPositiveTint' },
  negative: { background: 'negativeTint', foreground: 'onNegativeTint' },
  warning: { background: 'warningTint', foreground: 'onWarningTint' },
};

/** Colours for avatars and custom categories. */
export const ACCENT_COLORS = [
  '#4560E6',
  '#EA580C',
  '#0D9488',
  '#DB2777',
  '#7C3AED',
  '#0284C7',
  '#CA8A04',
  '#16A34A',
] as const;

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** `color` is #RRGGBB and `opacity` is 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return color + formatChannel(opacity * 255);
}

/** Moves the #RRGGBB `color` towards `target` by `ratio`, from 0 to 1. */
export function mixColors(color: string, target: string, ratio: number): string {
  const channels = [1, 3, 5].map((index) => {
    const start = parseInt(color.slice(index, index + 2), 16);
    const end = parseInt(target.slice(index, index + 2), 16);
    return formatChannel(start + (end - start) * ratio);
  });
  return `#${channels.join('')}`;
}

/** Derives the colours of a tile from a category or avatar colour. `icon` also suits chart segments. */
export function getAccentColors(color: string, isDark: boolean): { tint: string; icon: string; text: string } {
  if (!isDark) return { tint: applyOpacity(color, 0.14), icon: color, text: mixColors(color, '#000000', 0.3) };
  const lightened = mixColors(color, '#FFFFFF', 0.35);
  return { tint: applyOpacity(color, 0.22), icon: lightened, text: lightened };
}
