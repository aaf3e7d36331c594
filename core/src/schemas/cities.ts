import { z } from 'zod';

export const citySchema = z.object({
  id: z.string(),
  name: z.string(),
  timezone: z.string(),
  colour: z.string(),
  centerLat: z.number(),
  centerLng: z.number(),
  postingOpen: z.boolean(),
});
export type City = z.infer<typeof citySchema>;
