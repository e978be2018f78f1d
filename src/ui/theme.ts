import { createContext, useContext } from 'react';

export interface Tint {
  fill: string;
  text: string;
}

export interface Theme {
  dark: boolean;
  page: string;
  /** Drawn over `page`, from one corner to the other. */
  gradient?: [string, string, string];
  card: string;
  line: string;
  text: string;
  quiet: string;
  /** For icons and text on the page or a card. */
  accent: string;
  scrim: string;
  main: Tint;
  right: Tint;
  wrong: Tint;
  premium: Tint;
  bands: Record<'subject' | 'verb' | 'object' | 'complement' | 'time' | 'place' | 'other', Tint>;
}

const light: Theme = {
  dark: false,
  page: '#FAF8F4',
  card: '#FFFFFF',
  line: '#E3DFD6',
  text: '#1D2130',
  quiet: '#565C6E',
  accent: '#3B3FD8',
  scrim: '#12141C80',
  main: { fill: '#3B3FD8', text: '#FFFFFF' },
  right: { fill: '#D6F3DF', text: '#11632F' },
  wrong: { fill: '#FDE7EE', text: '#A3123F' },
  premium: { fill: '#FFEEC2', text: '#775000' },
  bands: {
    subject: { fill: '#DCEBFF', text: '#0B4FA8' },
    verb: { fill: '#FFE1DA', text: '#A82A12' },
    object: { fill: '#D6F3DF', text: '#11632F' },
    complement: { fill: '#EEDFFF', text: '#6527A8' },
    time: { fill: '#FFEEC2', text: '#775000' },
    place: { fill: '#CFF2F4', text: '#075E68' },
    other: { fill: '#E9E9EE', text: '#4A4E5E' },
  },
};

const dark: Theme = {
  dark: true,
  page: '#12141C',
  card: '#1D2130',
  line: '#363B52',
  text: '#F2F1F7',
  quiet: '#A6ABBF',
  accent: '#A5A8FF',
  scrim: '#000000A6',
  main: { fill: '#A5A8FF', text: '#12141C' },
  right: { fill: '#173F28', text: '#9BE3B3' },
  wrong: { fill: '#451A2A', text: '#FFB1C8' },
  premium: { fill: '#483810', text: '#FFD978' },
  bands: {
    subject: { fill: '#16325A', text: '#A9CDFF' },
    verb: { fill: '#54241B', text: '#FFB7A6' },
    object: { fill: '#173F28', text: '#9BE3B3' },
    complement: { fill: '#3A2559', text: '#D7B8FF' },
    time: { fill: '#483810', text: '#FFD978' },
    place: { fill: '#103F46', text: '#8FE2EA' },
    other: { fill: '#30344A', text: '#C9CCDA' },
  },
};

const colourful: Theme = { ...light, page: '#F7E1F4', line: '#D9CFE0', gradient: ['#FFE3D0', '#F5DCFA', '#D3E6FF'] };

export const themes = { light, dark, colourful };

/** The smallest side of anything that can be tapped. */
export const TARGET = 48;
export const GUTTER = 16;
/** In a wide window the app is a centred column. */
export const COLUMN = { width: '100%', maxWidth: 560, alignSelf: 'center' } as const;

export const ThemeContext = createContext<Theme>(light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
