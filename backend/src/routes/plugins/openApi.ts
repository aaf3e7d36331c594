import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import backend from '../../../package.json' with { type: 'json' };
import type { Routes } from '../types';

export const openApi: Routes = async (app) => {
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Nightlife Party Finder', version: backend.version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
  });
  app.get('/openapi.json', { config: { access: 'public' } }, () => app.swagger());
};
