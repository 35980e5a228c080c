export const radius = { small: 8, field: 16, row: 24, tile: 28, hero: 32, pill: 999 } as const;
