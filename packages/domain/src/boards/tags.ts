/** Adds a typed tag, in the spelling that the board already has for it. */
export function withTag(tags: string[], typed: string, boardTags: string[]): string[] {
  const wanted = typed.trim();
  const isSame = (tag: string) => tag.toLowerCase() === wanted.toLowerCase();

  return tags.some(isSame) ? tags : [...tags, boardTags.find(isSame) ?? wanted];
}
