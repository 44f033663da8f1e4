/** Follows `nextCursor` to the end, and returns the items of each page. */
export async function fetchPages(api, path: string) {
  const pages = [];
  let cursor;
  do {
    const { body } = await api.get(path).query({ cursor }).expect(200);
    pages.push(body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return pages;
}

/** Maps each HTTP status to the number of `responses` that have it. */
export function countStatuses(responses: { status: number }[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export function sendInParallel<Result>(count: number, send: (index: number) => PromiseLike<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => send(index)));
}
