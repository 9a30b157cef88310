/** The voice orb has the same colours in both themes. */
export const ORB_COLORS = {
  blue: '#4F63EC',
  violet: '#7C4DEB',
  magenta: '#B545D6',
  pink: '#FF6FB1',
  cyan: '#2CC6FF',
  highlight: '#FFFFFF',
} as const;
