import { z } from 'zod';

import { LIMITS } from '../limits';
import { POST_KINDS } from '../posts/visibility';
import { personSchema } from './accounts';
import { cityIdSchema, idSchema, latSchema, lngSchema, textSchema } from './common';

export const postSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  author: personSchema,
  cityId: z.string(),
  roomId: z.string().nullable(),
  room: z.object({ id: z.string(), name: z.string() }).nullable(),
  kind: z.enum(POST_KINDS),
  mediaUrl: z.string().nullable(),
  /** The upright size of the photo or video, in pixels. */
  width: z.int().nullable(),
  height: z.int().nullable(),
  thumbhash: z.string().nullable(),
  durationS: z.number().nullable(),
  caption: z.string(),
  isLive: z.boolean(),
  /** This and `party` are null, for all but the author, once the post is four hours old. */
  createdAt: z.string().nullable(),
  party: z.object({ id: z.string(), title: z.string() }).nullable(),
  heartCount: z.int(),
  commentCount: z.int(),
  hearted: z.boolean(),
});
export type Post = z.infer<typeof postSchema>;

export const captionSchema = textSchema(0, LIMITS.caption);

const formNumber = (schema: z.ZodNumber): z.ZodType<number, string> =>
  z.string().trim().min(1).transform(Number).pipe(schema);

/** The text parts of a post's multipart form. */
export const newPostSchema = z.object({
  cityId: cityIdSchema,
  kind: z.enum(POST_KINDS),
  caption: captionSchema.default(''),
  lat: formNumber(latSchema).optional(),
  lng: formNumber(lngSchema).optional(),
  accuracyM: formNumber(z.number().min(0)).optional(),
  mocked: z.stringbool().optional(),
  roomId: idSchema.optional(),
});
export type NewPost = z.infer<typeof newPostSchema>;
