export const LIGHT_COLOURS = {
  background: '#F4F3EF',
  surface: '#FFFFFF',
  text: '#182320',
  textSecondary: '#5C6661',
  divider: '#E9E8E1',
  border: '#D6D4CC',
  primary: '#14665D',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E0EBEA',
  heroBackground: '#14665D',
  heroText: '#FFFFFF',
  heroTextSecondary: '#CFE0D8',
  heroHighlight: '#8FD9B6',
  heroShade: '#00000029',
  accent: '#E0A23E',
  onAccent: '#182320',
  success: '#1B704D',
  successContainer: '#E1F2EA',
  warning: '#85590F',
  warningContainer: '#F8EEDC',
  error: '#9E3A24',
  errorContainer: '#F7E6E0',
  shadow: '#18232024',
};

export type ThemeColours = typeof LIGHT_COLOURS;
export type ColourName = keyof ThemeColours;

export const DARK_COLOURS: ThemeColours = {
  ...LIGHT_COLOURS,
  background: '#0B1512',
  surface: '#15221E',
  text: '#ECF2EF',
  textSecondary: '#9DABA4',
  divider: '#22322D',
  border: '#33453F',
  primary: '#6FCDBB',
  onPrimary: '#06221D',
  primaryContainer: '#17332E',
  heroBackground: '#0E453F',
  success: '#8FD9B6',
  successContainer: '#153527',
  warning: '#EDBE6E',
  warningContainer: '#382C14',
  error: '#F09A80',
  errorContainer: '#3D2019',
  shadow: '#00000066',
};

/** The colours of categories, account types and charts, in both themes. */
export const PALETTE = {
  teal: '#2A8C80',
  green: '#4DB07F',
  amber: '#D9982F',
  coral: '#D0664A',
  violet: '#7477B8',
  blue: '#5488B5',
  plum: '#AC6699',
  grey: '#8C9791',
};

export const BUDGET_GRADIENTS = {
  ok: ['#8FD9B6', '#2E9B6E'],
  warning: ['#EDC276', '#E0A23E'],
  exceeded: ['#D97656', '#C24B31'],
} as const;

/** The text and background colours of badges and banners. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'divider' },
  info: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  hero: { foreground: 'heroHighlight', background: 'heroShade' },
} as const satisfies Record<string, { foreground: ColourName; background: ColourName }>;

export type Tone = keyof typeof TONES;
