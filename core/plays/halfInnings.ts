import type { Half, Side } from "../schemas/games";

export const OUTS_PER_HALF_INNING = 3;

export const SIDES = ["away", "home"] as const;

interface HalfInningKey {
  inning: number;
  half: Half;
}

export interface HalfInning<Item> extends HalfInningKey {
  items: Item[];
}

export function getBattingSide(half: Half): Side {
  return half === "top" ? "away" : "home";
}

export function getFieldingSide(half: Half): Side {
  return half === "top" ? "home" : "away";
}

/** 0 for the top of the first inning, 1 for its bottom, and so on. */
export function getHalfInningIndex({ inning, half }: HalfInningKey): number {
  return (inning - 1) * 2 + (half === "top" ? 0 : 1);
}

type PlayKey = HalfInningKey & { seq: number };

export function comparePlays(a: PlayKey, b: PlayKey): number {
  return getHalfInningIndex(a) - getHalfInningIndex(b) || a.seq - b.seq;
}

/** Groups `plays` by half inning. Both the groups and their items are in playing order. */
export function groupByHalfInning<Play extends PlayKey>(
  plays: readonly Play[],
): HalfInning<Play>[] {
  const halfInnings: HalfInning<Play>[] = [];
  for (const play of [...plays].sort(comparePlays)) {
    const current = halfInnings.at(-1);
    if (current?.inning === play.inning && current.half === play.half) current.items.push(play);
    else halfInnings.push({ inning: play.inning, half: play.half, items: [play] });
  }
  return halfInnings;
}

export function listItems<Item>(halfInnings: HalfInning<Item>[]): Item[] {
  return ([] as Item[]).concat(...halfInnings.map(({ items }) => items));
}
