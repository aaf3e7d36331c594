import type { HeartChoice } from '@nightlife/core';
import { and, eq } from 'drizzle-orm';

import type { Db } from '../../models/database';
import { comments, hearts, posts } from '../../models/tables';
import type { Context } from '../context';
import { postIsGone } from '../posts/posts';
import { notFound } from '../refusal';

export class Hearts {
  constructor(private readonly context: Context) {}

  set(userId: string, { postId, commentId, hearted }: HeartChoice): Promise<void> {
    return this.context.bus.write(async (tx, announce) => {
      if (postId) await holdPost(tx, postId);
      if (commentId) await holdComment(tx, commentId);

      const isThisHeart = and(
        eq(hearts.userId, userId),
        postId ? eq(hearts.postId, postId) : undefined,
        commentId ? eq(hearts.commentId, commentId) : undefined,
      );
      await (hearted
        ? tx.insert(hearts).values({ userId, postId, commentId }).onConflictDoNothing()
        : tx.delete(hearts).where(isThisHeart));
      if (postId) announce('post', postId);
    });
  }
}

/** Keeps the post from being deleted before the commit. */
async function holdPost(tx: Db, id: string): Promise<void> {
  const isShown = and(eq(posts.id, id), eq(posts.status, 'active'));
  const [post] = await tx.select({ id: posts.id }).from(posts).where(isShown).for('key share');
  if (!post) throw postIsGone();
}

async function holdComment(tx: Db, id: string): Promise<void> {
  const [comment] = await tx.select().from(comments).where(eq(comments.id, id)).for('key share');
  if (!comment) throw notFound('This comment is no longer here.');
}
