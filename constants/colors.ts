export type Tone = 'primary' | 'error' | 'tertiary' | 'success';

interface Fill {
  ground: string;
  ink: string;
}

/** Text is only ever an ink on a ground below, which keeps every contrast at 4.5 or more. */
export interface Palette extends Record<Tone, string> {
  page: string;
  card: string;
  /** Never under `success` text. */
  raised: string;
  line: string;
  edge: string;
  text: string;
  muted: string;
  /** The ink for each tone when the tone is the ground. */
  on: Record<Tone, string>;
  tints: Record<Tone | 'warning', Fill>;
}

export type Ink = Tone | 'text' | 'muted';
export type Tint = keyof Palette['tints'];

export const LIGHT: Palette = {
  page: '#FFFBFE',
  card: '#F7F2FA',
  raised: '#ECE6F0',
  line: '#CAC4D0',
  edge: '#79747E',
  text: '#1C1B1F',
  muted: '#49454F',
  primary: '#6750A4',
  error: '#BA1A1A',
  tertiary: '#7D5260',
  success: '#2E7D32',
  on: { primary: '#FFFFFF', error: '#FFFFFF', tertiary: '#FFFFFF', success: '#FFFFFF' },
  tints: {
    primary: { ground: '#EADDFF', ink: '#21005D' },
    error: { ground: '#FFDAD6', ink: '#410002' },
    tertiary: { ground: '#FFD8E4', ink: '#31111D' },
    success: { ground: '#C8E6C9', ink: '#1B5E20' },
    warning: { ground: '#FFE0B2', ink: '#3D2A00' },
  },
};

export const DARK: Palette = {
  page: '#10131C',
  card: '#1D1B20',
  raised: '#2B2930',
  line: '#49454F',
  edge: '#938F99',
  text: '#E6E1E5',
  muted: '#CAC4D0',
  primary: '#D0BCFF',
  error: '#FFB4AB',
  tertiary: '#EFB8C8',
  success: '#81C995',
  on: { primary: '#381E72', error: '#690005', tertiary: '#492532', success: '#003314' },
  tints: {
    primary: { ground: '#4F378B', ink: '#EADDFF' },
    error: { ground: '#93000A', ink: '#FFDAD6' },
    tertiary: { ground: '#633B48', ink: '#FFD8E4' },
    success: { ground: '#1B5E20', ink: '#C8E6C9' },
    warning: { ground: '#5B3F00', ink: '#FFD8B2' },
  },
};
