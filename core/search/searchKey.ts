/** Reduces a name to lower-case words without accents or punctuation: "Al Pérez Jr." is "al perez jr". */
export function buildSearchKey(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'’ʻ&]/g, "")
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();
}
