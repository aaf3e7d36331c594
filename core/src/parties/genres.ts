export const GENRE_NAMES = {
  afrobeats: 'Afrobeats',
  amapiano: 'Amapiano',
  soca: 'Soca',
  dancehall: 'Dancehall',
  reggaeton: 'Reggaeton',
  'hip-hop': 'Hip-hop',
  'r&b': 'R&B',
  house: 'House',
  reggae: 'Reggae',
  kompa: 'Kompa',
  gqom: 'Gqom',
  salsa: 'Salsa',
  dembow: 'Dembow',
  'jersey-club': 'Jersey club',
  'go-go': 'Go-go',
  disco: 'Disco',
  techno: 'Techno',
} as const;

export type Genre = keyof typeof GENRE_NAMES;

export const GENRES = Object.keys(GENRE_NAMES) as [Genre, ...Genre[]];
