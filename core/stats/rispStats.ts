import { sumBy } from "es-toolkit";

import type { PlayResult } from "../plays/playDetails";
import type { BattingStats } from "../schemas/stats";
import type { SettledGame } from "./settleGame";

/** A batter's line with a runner on second or third, or null unless a final's plays give it. */
export function countRispStats(
  { game, events, isReconciled, isBoxPartial }: SettledGame,
  playerId: string,
): BattingStats | null {
  if (game.status !== "final" || !isReconciled || isBoxPartial) return null;
  const appearances = events.filter((event) => event.result && event.batter?.playerId === playerId);
  if (appearances.length === 0 || appearances.some((event) => !event.basesBefore)) return null;

  const chances = appearances.filter(({ basesBefore }) => basesBefore?.[1] || basesBefore?.[2]);
  const countResults = (...results: PlayResult[]) =>
    chances.filter(({ result }) => result && results.includes(result)).length;
  const H = countResults("single", "double", "triple", "home_run");
  return {
    AB: H + countResults("strikeout", "error", "fielders_choice", "out"),
    H,
    "2B": countResults("double"),
    "3B": countResults("triple"),
    HR: countResults("home_run"),
    RBI: sumBy(chances, (event) => event.plateAppearance?.rbi ?? 0),
    BB: countResults("walk"),
    HBP: countResults("hit_by_pitch"),
    SO: countResults("strikeout"),
    SF: countResults("sacrifice_fly"),
  };
}
