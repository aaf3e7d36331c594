/** Runs a change to the notifications once every earlier one, in any tab, has finished. */
export async function oneAtATime<Result>(task: () => Promise<Result>): Promise<Result> {
  // A page served over plain HTTP has no locks, and no notifications to guard.
  return 'locks' in navigator ? navigator.locks.request('nightlife.notifications', task) : task();
}
