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

export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0] ?? displayName;
}

/** "Mia Kern" gives "MK". A single word of up to three characters, such as "U17", stays whole. */
export function getInitials(name: string): string {
  const words = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word));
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
