const dark = {
  background: '#101517',
  header: '#141A1D',
  surface: '#1A2225',
  insetSurface: '#161C1F',
  border: '#2E393E',
  controlBorder: '#6B7D7F',
  text: '#EAF0ED',
  secondaryText: '#A5B4B1',
  accent: '#5FC9A2',
  accentSurface: '#1D352D',
  success: '#6BD68A',
  successSurface: '#17321F',
  info: '#7DB4FF',
  infoSurface: '#172A44',
  warning: '#F4C84E',
  warningSurface: '#382E12',
  danger: '#F27A7E',
  dangerSurface: '#3A1D20',
  dangerFill: '#B9232F',
  onDangerFill: '#FFFFFF',
  scrim: '#000000A6',
};

export type Palette = typeof dark;

const light: Palette = {
  background: '#ECF1EE',
  header: '#F4F7F5',
  surface: '#FFFFFF',
  insetSurface: '#F6F8F7',
  border: '#C2CFC8',
  controlBorder: '#74897F',
  text: '#17271F',
  secondaryText: '#475B51',
  accent: '#11644C',
  accentSurface: '#DCEEE5',
  success: '#166B32',
  successSurface: '#D3F0DB',
  info: '#1B4FC4',
  infoSurface: '#DDE9FF',
  warning: '#755300',
  warningSurface: '#FDE68A',
  danger: '#B9232F',
  dangerSurface: '#FCE9EA',
  dangerFill: '#B9232F',
  onDangerFill: '#FFFFFF',
  scrim: '#0B141080',
};

export const PALETTES = { dark, light };

export type ColorScheme = keyof typeof PALETTES;

/** Each tone names a foreground color and the tinted surface that it is readable on. */
export const TONES = {
  default: { foreground: 'text', surface: 'surface' },
  secondary: { foreground: 'secondaryText', surface: 'insetSurface' },
  accent: { foreground: 'accent', surface: 'accentSurface' },
  success: { foreground: 'success', surface: 'successSurface' },
  info: { foreground: 'info', surface: 'infoSurface' },
  warning: { foreground: 'warning', surface: 'warningSurface' },
  danger: { foreground: 'danger', surface: 'dangerSurface' },
} as const;

export type Tone = keyof typeof TONES;
