import {
  confirmationSchema,
  interestChoiceSchema,
  noticeSchema,
  okSchema,
  pageQuerySchema,
  pageSchema,
  vibeSchema,
} from '@nightlife/core/schemas';

import { OK } from './replies';
import type { Routes } from './types';

export const vibeRoutes: Routes = (app, { vibes, notices }) => {
  const config = { access: 'signedIn' } as const;

  app.post(
    '/interests',
    { config, schema: { body: interestChoiceSchema, response: { 200: vibeSchema } } },
    ({ caller, body }) => vibes.choose(caller.user, body),
  );

  app.get(
    '/interests',
    { config, schema: { querystring: pageQuerySchema, response: { 200: pageSchema(vibeSchema) } } },
    ({ caller, query }) => vibes.list(caller.user, query),
  );

  app.get(
    '/notices',
    { config, schema: { response: { 200: pageSchema(noticeSchema) } } },
    ({ caller }) => notices.list(caller.user.id),
  );

  app.post(
    '/notices/confirm',
    { config, schema: { body: confirmationSchema, response: { 200: okSchema } } },
    async ({ caller, body }) => {
      await notices.confirm(caller, body);
      return OK;
    },
  );
};
