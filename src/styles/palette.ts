/** The colours of categories and of chart lines. None is the accent's green, which is fuel's. */
export const lightPalette = {
  blue: '#1F63C6',
  purple: '#8A3FB8',
  orange: '#C25E00',
  teal: '#00959B',
  grey: '#6B7570',
  pink: '#D6407F',
  gold: '#A38200',
  sky: '#1B8FD6',
  brown: '#7A4A2B',
  lime: '#62960F',
  indigo: '#6461E8',
  red: '#C62828',
  magenta: '#9C1568',
  navy: '#1D3566',
  olive: '#5E611A',
};

export const darkPalette: typeof lightPalette = {
  blue: '#74A9F7',
  purple: '#C996EC',
  orange: '#F5A45A',
  teal: '#2FB3BD',
  grey: '#A3ADA8',
  pink: '#F79AC0',
  gold: '#EBD159',
  sky: '#9ADCFA',
  brown: '#B98A68',
  lime: '#B5DE5C',
  indigo: '#8583F5',
  red: '#F26D68',
  magenta: '#DB5CB8',
  navy: '#5F80B8',
  olive: '#9A9E45',
};

/** For one vehicle's line after another. */
export const LINE_COLORS = ['accent', 'orange', 'blue', 'pink', 'purple', 'gold', 'teal'] as const;
