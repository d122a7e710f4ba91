/** Characters that Unicode decomposition does not reduce to ASCII. */
const ASCII_BY_CHARACTER: Readonly<Record<string, string>> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  '’': "'",
};

/** Returns a comparison key that ignores case, accents and repeated whitespace. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (character) => ASCII_BY_CHARACTER[character] ?? character)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Compares by code unit: the order for dates, ids and normalized text. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
