/** Samples of the lucky colours. Each is shown beside its name. */
export const swatches = {
  black: '#15151A',
  blue: '#2F6FBF',
  red: '#CF3527',
  purple: '#8446A8',
  green: '#2F8F55',
  white: '#FFFFFF',
  gold: '#D4A537',
  yellow: '#F2CD3C',
  brown: '#96602C',
} as const;
