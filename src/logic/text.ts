/** Lower case without accents or surrounding white space. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replaceAll('×', 'x')
    .trim();
}

/** True when every word of `searchText` occurs in `text`. */
export function matchesSearchText(text: string, searchText: string): boolean {
  const normalizedText = normalizeSearchText(text).replace(/\s+/g, '');
  return normalizeSearchText(searchText)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

/** Leaves out words that are only emoji or punctuation, unless there are no others. */
function splitName(name: string): string[] {
  const words = name.trim().split(/\s+/);
  const textWords = words.filter((word) => /[\p{L}\p{N}]/u.test(word));
  return textWords.length > 0 ? textWords : words;
}

export function getFirstName(displayName: string): string {
  return splitName(displayName)[0] ?? displayName;
}

/** "Mia Kern" gives "MK". A single word of up to three characters, such as "U17", stays whole. */
export function getInitials(name: string): string {
  const words = splitName(name).map((word) => Array.from(word));
  const [firstWord = []] = words;
  const characters =
    words.length > 1 ? [firstWord[0], words.at(-1)?.[0]] : firstWord.slice(0, firstWord.length <= 3 ? 3 : 1);
  return characters.join('').toUpperCase();
}

/** Cuts at a code point, never inside a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  return characters.length <= maxLength
    ? text
    : `${characters
        .slice(0, maxLength - 1)
        .join('')
        .trimEnd()}…`;
}
