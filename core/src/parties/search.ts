/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_SPELLINGS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  '&': 'n',
};

/** Lower-case words without accents or punctuation: "RÜFÜS" is "rufus" and "R&B" is "rnb". */
export const searchText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[øłđðıæœßþ&]/g, (letter) => PLAIN_SPELLINGS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}\s]/gu, '');

/** A test for `searchText` output that holds every word of the query, as any part of a word. */
export function searchMatcher(query: string): (text: string) => boolean {
  const words = searchText(query).split(/\s+/).filter(Boolean);
  return (text) => words.length > 0 && words.every((word) => text.includes(word));
}
