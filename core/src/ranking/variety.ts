import type { RankedPost } from './score';

type Source = Pick<RankedPost, 'authorId' | 'roomId'>;

function makesThreeInARow(next: Source, [first, second]: readonly Source[]): boolean {
  const repeats = (key: keyof Source): boolean =>
    next[key] !== null && next[key] === first?.[key] && next[key] === second?.[key];
  return repeats('authorId') || repeats('roomId');
}

/** The next `count` of `ranked` to follow `shown`. A post that would be the third in a row from
 * one author or one room waits, unless every other post would be too. */
export function takeVaried<Post extends Source>(
  ranked: readonly Post[],
  count: number,
  shown: readonly Source[],
): Post[] {
  const waiting = [...ranked];
  const taken: Post[] = [];
  while (taken.length < count && waiting.length > 0) {
    const lastTwo = [...shown.slice(-2), ...taken.slice(-2)].slice(-2);
    const index = waiting.findIndex((post) => !makesThreeInARow(post, lastTwo));
    taken.push(...waiting.splice(Math.max(0, index), 1));
  }
  return taken;
}
