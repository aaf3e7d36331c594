import { z } from 'zod';

import { LIMITS } from '../limits';
import { emailSchema } from './accounts';
import { cityIdSchema, idSchema, nameSchema, textSchema } from './common';

export const crewSchema = z.object({
  id: z.string(),
  cityId: z.string(),
  name: z.string(),
  logoUrl: z.string().nullable(),
  bio: z.string(),
});
export type Crew = z.infer<typeof crewSchema>;

export const newCrewSchema = z.object({
  cityId: cityIdSchema,
  name: nameSchema,
  bio: textSchema(0, LIMITS.bio).default(''),
});
export type NewCrew = z.infer<typeof newCrewSchema>;

export const newCrewMemberSchema = z.union(
  [z.object({ userId: idSchema }), z.object({ email: emailSchema })],
  'Give the userId or the email of an account.',
);
export type NewCrewMember = z.infer<typeof newCrewMemberSchema>;

export const djSchema = z.object({ id: z.string(), cityId: z.string(), name: z.string() });
export type Dj = z.infer<typeof djSchema>;

export const newDjSchema = z.object({ cityId: cityIdSchema, name: nameSchema });
export type NewDj = z.infer<typeof newDjSchema>;
