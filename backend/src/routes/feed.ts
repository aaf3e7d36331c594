import { feedPageSchema, feedQuerySchema, spotlightSchema } from '@nightlife/core/schemas';

import { sendJson } from './replies';
import type { Routes } from './types';

export const feedRoutes: Routes = (app, { feed, spotlights }) => {
  app.get(
    '/feed',
    {
      config: { access: 'signedIn' },
      schema: { querystring: feedQuerySchema, response: { 200: feedPageSchema } },
    },
    async ({ caller, query }, reply) => {
      sendJson(reply, await feed.page(caller.user.id, query));
      return reply;
    },
  );

  app.get(
    '/spotlight',
    {
      config: { access: 'signedIn' },
      schema: {
        querystring: feedQuerySchema.pick({ city: true, limit: true }),
        response: { 200: spotlightSchema },
      },
    },
    async ({ caller, query }, reply) => {
      sendJson(reply, await spotlights.show(caller.user.id, query.city, query.limit));
      return reply;
    },
  );
};
