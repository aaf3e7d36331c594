export * from './catalog';
export * from './floor';
export * from './people';
export * from './server';
export * from './vibes';
