/** Ready choices for a provider's colour. White reads at 4.5:1 on each. */
export const OFFERED = {
  blue: '#1a73e8',
  teal: '#00796b',
  green: '#2e7d32',
  orange: '#c2410c',
  pink: '#c2185b',
  purple: '#6a3fc8',
} as const;
