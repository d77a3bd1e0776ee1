/** Like `Promise.all`, but a failure is reported only once nothing is still under way. */
export async function allFinished<Result>(promises: Promise<Result>[]): Promise<Result[]> {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
