import type { Base, FieldPosition, LineupPosition } from "../playDetails";

interface PositionNames {
  /** Follows "to": where a ball is hit or thrown. */
  location: string;
  fielder: string;
}

export const POSITION_NAMES: Record<FieldPosition, PositionNames> = {
  p: { location: "the pitcher", fielder: "the pitcher" },
  c: { location: "the catcher", fielder: "the catcher" },
  "1b": { location: "first", fielder: "the first baseman" },
  "2b": { location: "second", fielder: "the second baseman" },
  "3b": { location: "third", fielder: "the third baseman" },
  ss: { location: "shortstop", fielder: "the shortstop" },
  lf: { location: "left field", fielder: "the left fielder" },
  cf: { location: "center field", fielder: "the center fielder" },
  rf: { location: "right field", fielder: "the right fielder" },
};

/** Where a substitute plays, as in "took over at shortstop". */
export const LINEUP_ROLES: Record<LineupPosition, string> = {
  p: "as the pitcher",
  c: "at catcher",
  "1b": "at first base",
  "2b": "at second base",
  "3b": "at third base",
  ss: "at shortstop",
  lf: "in left field",
  cf: "in center field",
  rf: "in right field",
  dh: "as the designated hitter",
  dp: "as the designated player",
  flex: "as the flex",
  ph: "as a pinch hitter",
  pr: "as a pinch runner",
};

export const BASE_NAMES: Record<Base, string> = {
  0: "home",
  1: "first",
  2: "second",
  3: "third",
  4: "home",
};
