/**
 * Like `Promise.all`, for statements of one transaction: they share a round trip, and run in this order. If several
 * fail, the first in this order is the one thrown, as if each had been awaited.
 */
export async function together<const Steps extends readonly unknown[]>(steps: Steps) {
  const results = (await Promise.allSettled<readonly unknown[]>(steps)).map((outcome) => {
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value;
  });
  return results as { [Place in keyof Steps]: Awaited<Steps[Place]> };
}
