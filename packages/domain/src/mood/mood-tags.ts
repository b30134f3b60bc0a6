import type { MoodTag } from './schemas';

/** Ignores case and surrounding spaces. */
export function findTagByName<Tag extends MoodTag>(
  tags: readonly Tag[],
  name: string,
): Tag | undefined {
  return tags.find((tag) => tag.name.toLowerCase() === name.trim().toLowerCase());
}
