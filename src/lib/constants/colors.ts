const LIGHT_TOKENS = {
  background: '#E5E5EA',
  surface: '#FFFFFF',
  fill: '#F2F2F7',
  separator: '#C6C6C8',
  textPrimary: '#000000',
  textSecondary: '#5B5B62',
  textTertiary: '#6C6C70',
  textOnColor: '#FFFFFF',
  accent: '#0060CC',
  green: '#1B7332',
  orange: '#A34A00',
  yellow: '#7D5A00',
  red: '#C90014',
  indigo: '#4B49C8',
  brown: '#7A5C38',
};

const DARK_TOKENS: ColorTokens = {
  background: '#000000',
  surface: '#1C1C1E',
  fill: '#2C2C2E',
  separator: '#38383A',
  textPrimary: '#FFFFFF',
  textSecondary: '#AEAEB2',
  textTertiary: '#98989D',
  textOnColor: '#000000',
  accent: '#409CFF',
  green: '#30D158',
  orange: '#FF9F0A',
  yellow: '#FFD60A',
  red: '#FF6961',
  indigo: '#9B99FF',
  brown: '#C7A87E',
};

const ITEM_COLORS = [
  '#5E8BF0',
  '#4CC2B1',
  '#F2A23C',
  '#B07CE8',
  '#EF7A93',
  '#8DBF4B',
  '#4DB8E8',
  '#E8C840',
] as const;

export const COLOR_SCHEMES = {
  light: LIGHT_TOKENS,
  dark: DARK_TOKENS,

  // Sheets, menus and dialogs are one step lighter than the black page under them.
  darkElevated: {
    ...DARK_TOKENS,
    background: '#1C1C1E',
    surface: '#2C2C2E',
    fill: '#3A3A3C',
    separator: '#48484A',
    accent: '#5AAAFF',
    red: '#FF7B74',
  },
};

export const FLOATING_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.12)';

export const KRAFT_COLORS = { top: '#EED5AC', left: '#DDB985', right: '#C49A5E', edge: '#9C7847' };

export type ColorTokens = typeof LIGHT_TOKENS;
export type ColorName = keyof ColorTokens;

export const getItemColor = (itemIndex: number): string =>
  ITEM_COLORS[itemIndex % ITEM_COLORS.length] ?? ITEM_COLORS[0];

/** Appends an alpha channel to a `#RRGGBB` color. `opacity` is from 0 to 1. */
export const applyOpacity = (color: string, opacity: number): string =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
