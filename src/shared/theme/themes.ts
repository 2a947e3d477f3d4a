export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'accent' | 'neutral';

export const STATUS_TONES = {
  available: 'success',
  busy: 'danger',
  wrapUp: 'primary',
  away: 'warning',
  offline: 'neutral',
} as const satisfies Record<string, Tone>;

export const lightTheme = {
  isDark: false,
  colors: {
    background: '#F3F4F6',
    surface: '#FFFFFF',
    /** Opaque in every theme, for sheets, dialogs and menus. */
    elevated: '#FFFFFF',
    input: '#F9FAFB',
    border: '#E5E7EB',
    track: '#E5E7EB',
    thumb: '#FFFFFF',
    disabled: '#D1D5DB',
    pressed: '#1118270F',
    backdrop: '#0B122080',
    inverse: '#374151',
    text: '#111827',
    textSecondary: '#5F6775',
    primary: '#2563EB',
    success: '#047857',
    warning: '#B45309',
    danger: '#B91C1C',
    accent: '#6D28D9',
    neutral: '#5F6775',
    primaryFill: '#2563EB',
    successFill: '#047857',
    dangerFill: '#DC2626',
    warningFill: '#B45309',
    /** Text and icons on inverse and on the four fills. */
    onFill: '#FFFFFF',
    highlight: '#FDE68A',
    onHighlight: '#78350F',
    illustration: '#DBEAFE',
  },
  /** Backgrounds for text in the color of the same name. */
  tints: {
    primary: '#EFF6FF',
    success: '#ECFDF5',
    warning: '#FFFBEB',
    danger: '#FEF2F2',
    accent: '#F5F3FF',
    neutral: '#F3F4F6',
  },
  /** Dots, bars and chart series. Their contrast is too low for text. */
  indicators: {
    primary: '#2563EB',
    success: '#10B981',
    warning: '#F59E0B',
    danger: '#EF4444',
    accent: '#8B5CF6',
    neutral: '#9CA3AF',
  },
  shadows: {
    card: '0 1px 2px #1118270F',
    thumb: '0 1px 3px #11182729',
    overlay: '0 8px 24px #0B122033',
    floatingAction: '0 6px 14px #2563EB59',
  },
};

export type Theme = typeof lightTheme;
export type ColorName = keyof Theme['colors'];

export const darkTheme: Theme = {
  ...lightTheme,
  isDark: true,
  colors: {
    ...lightTheme.colors,
    background: '#0B1220',
    surface: '#151E2F',
    elevated: '#151E2F',
    input: '#1B2638',
    border: '#273349',
    track: '#222E44',
    thumb: '#3A4863',
    disabled: '#3A4863',
    pressed: '#FFFFFF14',
    backdrop: '#000000A6',
    text: '#F3F4F6',
    textSecondary: '#9CA8BB',
    primary: '#7FB0FF',
    success: '#34D399',
    warning: '#FBBF24',
    danger: '#F87171',
    accent: '#C4B5FD',
    neutral: '#9CA8BB',
    highlight: '#5C4310',
    onHighlight: '#FDE68A',
    illustration: '#172A4D',
  },
  tints: {
    primary: '#172A4D',
    success: '#0E2F29',
    warning: '#33280F',
    danger: '#391A20',
    accent: '#261F48',
    neutral: '#222E44',
  },
  indicators: {...lightTheme.indicators, primary: '#3B82F6'},
};

export const CALL_GRADIENT_START_COLOR = '#14306B';

/** Surfaces are translucent, so the call gradient shows through them. */
export const callTheme: Theme = {
  ...darkTheme,
  colors: {
    ...darkTheme.colors,
    surface: '#FFFFFF17',
    border: '#FFFFFF1F',
    textSecondary: '#B4BFD0',
  },
};
