import { citySchema, pageSchema } from '@nightlife/core/schemas';

import type { Routes } from './types';

export const cityRoutes: Routes = (app, { cities }) => {
  app.get(
    '/cities',
    { config: { access: 'public' }, schema: { response: { 200: pageSchema(citySchema) } } },
    () => ({ items: cities.all(), nextCursor: null }),
  );
};
