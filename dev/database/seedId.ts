import { createHash } from 'node:crypto';

/** A UUID derived from `key`, so that seeding again finds the rows that it inserted before. */
export function createSeedId(key: string | Buffer): string {
  const hex = createHash('sha256').update(key).digest('hex');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}

export function getSampleRoutineId(slug: string): string {
  return createSeedId(`routine/${slug}`);
}

export function getSampleChapterId(slug: string, chapterIndex: number): string {
  return createSeedId(`chapter/${slug}/${chapterIndex}`);
}
