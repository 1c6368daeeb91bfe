/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

/** Folds case, accents and word separators for search: "St. Kuşadası" becomes "st kusadasi". */
export const normalizeText = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[æðđıłøœßþ]/g, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[\s.,()/-]+/g, ' ')
    .trim();
