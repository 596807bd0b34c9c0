// Road signs look the same in both colour schemes.

export const roadSignColors = {
  face: '#FFFFFF',
  ring: '#C62828',
  ink: '#111114',
} as const;
