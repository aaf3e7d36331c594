import { meChangesSchema, meSchema } from '@nightlife/core/schemas';

import { perMinute } from './plugins/guards';
import { uploadedFile } from './replies';
import type { Routes } from './types';

export const accountRoutes: Routes = (app, { settings, accounts }) => {
  const response = { 200: meSchema };

  app.get(
    '/me',
    { config: { access: 'signedIn' }, schema: { response } },
    ({ caller }) => caller.user,
  );

  app.patch(
    '/me',
    { config: { access: 'signedIn' }, schema: { body: meChangesSchema, response } },
    ({ caller, body }) => accounts.change(caller.user.id, body),
  );

  app.put(
    '/me/photo',
    {
      config: { access: 'signedIn', rateLimit: perMinute(10, settings) },
      schema: { consumes: ['multipart/form-data'], response },
    },
    async (request) => accounts.setPhoto(request.caller.user.id, await uploadedFile(request)),
  );
};
