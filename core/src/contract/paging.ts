import { object, string } from 'yup';

export const pageQuerySchema = object({ cursor: string().max(200) });

/** `nextCursor` is opaque, and null on the last page. */
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
