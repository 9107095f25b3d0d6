import type { Game } from "../schemas/games";
import { summarizeFinals } from "./teamScore";

/** The games of one series, or a single game that is in none. */
export type SeriesGroup = [Game, ...Game[]];

interface SeriesScore {
  wins: number;
  losses: number;
  ties: number;
  isOver: boolean;
}

/** Groups `games` by series, in the order of each group's first game. */
export function groupBySeries(games: readonly Game[]): SeriesGroup[] {
  const groups = new Map<string, SeriesGroup>();
  for (const game of games) {
    const { id, series, homeId, awayId } = game;
    const key = series ? [series.startDate, homeId, awayId].sort().join() : id;
    const group = groups.get(key);
    groups.set(key, group ? [...group, game] : [game]);
  }
  return [...groups.values()];
}

/** The series from the side of `teamId`, or `null` before its first final or for a single game. */
export function getSeriesScore(
  games: SeriesGroup,
  teamId: string,
  today: string,
): SeriesScore | null {
  const [{ series, postseason }] = games;
  const finals = games.filter((game) => game.status === "final");
  if (!series || finals.length === 0) return null;
  const { record } = summarizeFinals(finals, teamId);
  const remainingCount = series.gameCount - finals.length;
  const isClinched = Math.abs(record.wins - record.losses) > remainingCount;
  // A regular-season series is played out after it is clinched. A postseason one is not.
  const hasGameLeft =
    !postseason &&
    games.some(
      ({ status, date }) => status === "live" || (status === "scheduled" && date >= today),
    );
  return { ...record, isOver: remainingCount <= 0 || (isClinched && !hasGameLeft) };
}

/** "Won 2–1", "Lost 1–2", "Split 1–1", "Leads 1–0", "Trails 0–1" or "Tied 1–1" */
export function formatSeriesScore({ wins, losses, ties, isOver }: SeriesScore): string {
  const score = ties > 0 ? `${wins}–${losses}–${ties}` : `${wins}–${losses}`;
  if (wins > losses) return `${isOver ? "Won" : "Leads"} ${score}`;
  if (wins < losses) return `${isOver ? "Lost" : "Trails"} ${score}`;
  return `${isOver ? "Split" : "Tied"} ${score}`;
}
