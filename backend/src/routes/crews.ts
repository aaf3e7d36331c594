import {
  crewSchema,
  djSchema,
  idParamsSchema,
  newCrewMemberSchema,
  newCrewSchema,
  newDjSchema,
  okSchema,
} from '@nightlife/core/schemas';

import { OK } from './replies';
import type { Routes } from './types';

export const crewRoutes: Routes = (app, { crews, djs }) => {
  app.post(
    '/admin/crews',
    { config: { access: 'admin' }, schema: { body: newCrewSchema, response: { 201: crewSchema } } },
    async ({ body }, reply) => reply.status(201).send(await crews.create(body)),
  );

  app.post(
    '/admin/crews/:id/members',
    {
      config: { access: 'admin' },
      schema: { params: idParamsSchema, body: newCrewMemberSchema, response: { 200: okSchema } },
    },
    async ({ params, body }) => {
      await crews.addMember(params.id, body);
      return OK;
    },
  );

  app.post(
    '/djs',
    { config: { access: 'crew' }, schema: { body: newDjSchema, response: { 201: djSchema } } },
    async ({ body }, reply) => reply.status(201).send(await djs.create(body)),
  );
};
