import { addDays } from "../format/dates";
import type { LeaderCategory } from "../leaders/leaderStats";
import type { GameLogEntry } from "../schemas/players";
import type { BoxStats } from "./boxScore";

export const RECENT_GAME_COUNT = 10;

const HIGH_KEYS: Record<LeaderCategory, (keyof BoxStats)[]> = {
  batting: ["H", "HR", "RBI", "R", "SB"],
  pitching: ["SO", "outs", "NP"],
};

/** A game log entry with its line in one category. */
export type LoggedFinal = GameLogEntry & { stats: BoxStats };

/** The finals of `gameLog` that have a line in `category`, in the same order. */
export function listLoggedFinals(gameLog: GameLogEntry[], category: LeaderCategory): LoggedFinal[] {
  return gameLog.flatMap((entry) => {
    const stats = entry[category];
    return stats && entry.status === "final" ? { ...entry, stats } : [];
  });
}

/** The live games of `gameLog` and today's, or until there is one today, yesterday's. */
export function listCurrentEntries(gameLog: GameLogEntry[], today: string): GameLogEntry[] {
  const firstDate = gameLog.some(({ date }) => date >= today) ? today : addDays(today, -1);
  return gameLog.filter(({ status, date }) => status === "live" || date >= firstDate);
}

/** The most in one game of each figure, with the games that reached it. A high of 0 is left out. */
export function findSeasonHighs(finals: LoggedFinal[], category: LeaderCategory) {
  return HIGH_KEYS[category].flatMap((key) => {
    const value = Math.max(0, ...finals.map(({ stats }) => stats[key] ?? 0));
    const games = finals.filter(({ stats }) => stats[key] === value);
    return value > 0 && games[0] ? { key, value, game: games[0], gameCount: games.length } : [];
  });
}

/**
 * The current run of games with a hit. `finals` are newest first. A game without an at-bat or a
 * sacrifice fly neither extends the streak nor ends it.
 */
export function countHittingStreak(finals: LoggedFinal[]): number {
  const counted = finals.filter(({ stats }) => stats.AB !== 0 || (stats.SF ?? 0) > 0);
  const hitlessIndex = counted.findIndex(({ stats }) => !stats.H);
  return hitlessIndex === -1 ? counted.length : hitlessIndex;
}
