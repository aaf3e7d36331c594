import { z } from 'zod';

import { notFound } from '../services/refusal';
import type { Routes } from './types';

// Both validators are made from the file's date, which would tell when a post was made.
const UNDATED = { etag: false, lastModified: false };

export const mediaRoutes: Routes = (app, { media }) => {
  app.get(
    '/media/:name',
    {
      config: { access: 'public', rateLimit: false },
      schema: {
        params: z.object({ name: z.string() }),
        querystring: z.object({ w: z.coerce.number().positive().optional() }),
      },
    },
    ({ params, query }, reply) => {
      const file = media.locate(params.name, query.w);
      if (!file) throw notFound('This file does not exist.');
      return reply
        .header('cache-control', 'private, max-age=86400')
        .sendFile(file, media.directory, UNDATED);
    },
  );
};
