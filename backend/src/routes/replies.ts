import type { Readable } from 'node:stream';

import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Json } from '../services/json';
import { invalid } from '../services/refusal';

export const OK = { ok: true } as const;

/** Sends JSON that a service has already written, past the route's serialiser.
 * An async handler must then `return reply`. */
export function sendJson(reply: FastifyReply, json: Json): void {
  reply.type('application/json; charset=utf-8').send(json);
}

/** The one file of a multipart request. */
export async function uploadedFile(request: FastifyRequest): Promise<Readable> {
  const part = await request.file();
  if (!part) throw invalid({ media: 'Attach a picture.' });
  return part.file;
}
