import type { BoxLine } from "./types";

/** Lists the positions that a line's player took, in order: "PH/LF" is "ph" and "lf". */
export function listPositions({ position }: BoxLine): string[] {
  return position?.toLowerCase().match(/\w+/g) ?? [];
}
