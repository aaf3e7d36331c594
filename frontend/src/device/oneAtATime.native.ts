let last: Promise<unknown> = Promise.resolve();

/** Runs a change to the notifications once every earlier one has finished. */
export function oneAtATime<Result>(task: () => Promise<Result>): Promise<Result> {
  const run = last.then(task, task);
  last = run;
  return run;
}
