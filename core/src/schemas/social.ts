import { z } from 'zod';

import { idSchema } from './common';

export const FOLLOW_TARGETS = ['user', 'crew'] as const;
export const REPORT_TARGETS = ['post', 'comment', 'user'] as const;

export const followSchema = z.object({ targetType: z.enum(FOLLOW_TARGETS), targetId: idSchema });
export type Follow = z.infer<typeof followSchema>;

export const followChoiceSchema = followSchema.extend({ following: z.boolean().default(true) });
export type FollowChoice = z.infer<typeof followChoiceSchema>;

export const heartChoiceSchema = z
  .object({
    postId: idSchema.optional(),
    commentId: idSchema.optional(),
    hearted: z.boolean().default(true),
  })
  .refine(({ postId, commentId }) => !postId !== !commentId, 'Give a postId or a commentId.');
export type HeartChoice = z.infer<typeof heartChoiceSchema>;
