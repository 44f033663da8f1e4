import { idField, timestampField } from '@glowstep/core/contract/fields';
import type { Page } from '@glowstep/core/contract/paging';
import { HttpError } from '../HttpError';
import { joinJsonArray, parseJson, type Json } from './json';

/** The sort key of a list that is ordered by timestamp and id, both descending. */
type PageKey = [timestamp: string, id: string];

const FIRST_PAGE_KEY: PageKey = ['infinity', '00000000-0000-0000-0000-000000000000'];

/** The key that every row of the requested page sorts below. */
export function decodeCursor(cursor: string | undefined): PageKey {
  if (!cursor) return FIRST_PAGE_KEY;
  const [timestamp, id] = cursor.split('_');
  if (!timestampField.isValidSync(timestamp) || !idField.isValidSync(id)) {
    throw new HttpError(400, 'invalidRequest', 'cursor is not a value of nextCursor.');
  }
  return [timestamp, id];
}

/** `rows` holds up to `pageSize + 1` items; the extra item shows that another page follows. */
export function createPage<Item>(
  rows: Item[],
  pageSize: number,
  getKey: (item: Item) => PageKey,
): Page<Item> {
  return {
    items: rows.slice(0, pageSize),
    nextCursor: rows.length > pageSize ? getKey(rows[pageSize - 1]).join('_') : null,
  };
}

/** `createPage` for rows that are serialised already. */
export function createJsonPage<Item>(
  rows: Json<Item>[],
  pageSize: number,
  getKey: (item: Item) => PageKey,
): Json<Page<Item>> {
  const { items, nextCursor } = createPage(rows, pageSize, (row) => getKey(parseJson(row)));
  return `{"items":${joinJsonArray(items)},"nextCursor":${JSON.stringify(nextCursor)}}`;
}
