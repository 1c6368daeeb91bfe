/** Counts as Python's `len` does; `text.length` counts most emoji twice. */
export const countCodePoints = (text: string): number => [...text].length;

/** Replaces unpaired surrogates, which UTF-8 cannot encode, with U+FFFD. */
export const replaceLoneSurrogates = (text: string): string =>
  text.replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, match =>
    match.length === 2 ? match : '\ufffd',
  );
