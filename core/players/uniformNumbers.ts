/** Sources write one uniform number as "7", "07" or "#7", and send "00" as "0". */
export function buildNumberKey(number: string): string {
  return number.replace(/^#?0*(?=\d)/, "");
}

export function isSameNumber(first: string | null, second: string | null): boolean {
  if (first === null || second === null) return false;
  return first === second || buildNumberKey(first) === buildNumberKey(second);
}

/** Chooses between two ways to write one number, whichever came first. */
export function chooseNumberSpelling(first: string, second: string): string {
  if (first === second) return first;
  return first === "00" || second === "00" ? "00" : buildNumberKey(first);
}
