/**
 * Like `Promise.all`, but rejects only once every promise has settled, so that none goes on using a
 * connection that its caller has released.
 */
export async function awaitAll<Promises extends readonly unknown[] | []>(promises: Promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
