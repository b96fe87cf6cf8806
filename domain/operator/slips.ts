/** `14` and `" 14 "` are the same number. Anything less plain is not guessed at. */
export function readNumber(value: unknown): number | null {
  if (typeof value === 'string') {
    return /^\d+(\.\d{1,2})?$/.test(value.trim()) ? Number(value) : null;
  }
  return typeof value === 'number' && Number.isFinite(value) ? value : null;
}

const bare = (word: string): string =>
  word.toLowerCase().replace(/[\s_"'.-]/g, '');

/** The word that was meant, whatever its case, spaces or quotes. */
export function readWord<Word extends string>(
  value: unknown,
  words: readonly Word[],
): Word | null {
  return typeof value === 'string'
    ? (words.find(word => bare(word) === bare(value)) ?? null)
    : null;
}
