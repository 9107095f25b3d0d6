import { addDays, formatClockTime } from "../format/dates";
import { formatOrdinal } from "../format/innings";
import type { Bases, Game, Half, Side } from "../schemas/games";

type StatusFields = Pick<Game, "status" | "startTime" | "inning" | "half" | "scheduledInnings"> &
  Partial<Pick<Game, "statusNote">>;

/** The status note of a game that is between half innings. */
const INNING_BREAK_NOTE = /^(Mid|End) \d+\w\w$/;

/** The status note for the break that follows `half` of `inning`: "Mid 5th" or "End 5th". */
export function formatInningBreak(inning: number, half: Half): string {
  return `${half === "top" ? "Mid" : "End"} ${formatOrdinal(inning)}`;
}

/** Whether the game is between half innings. */
export function isInningBreak({
  status,
  statusNote,
}: Pick<StatusFields, "status" | "statusNote">): boolean {
  return status === "live" && INNING_BREAK_NOTE.test(statusNote ?? "");
}

/** Whether the game's source says that play has stopped, to be resumed later. */
export function isSuspended({ statusNote }: Pick<StatusFields, "statusNote">): boolean {
  return /suspend|halted/i.test(statusNote ?? "");
}

/** "2:05 PM" in the viewer's time zone, or "TBA". */
export function formatStartTime(startTime: string | null): string {
  return startTime === null ? "TBA" : formatClockTime(startTime);
}

/** "Top 5th", "Bot 11th", "5th" if the half is unknown, or "Live" if the inning is. */
function formatInning({ inning, half }: Pick<Game, "inning" | "half">): string {
  if (inning === null) return "Live";
  if (half === null) return formatOrdinal(inning);
  return `${half === "top" ? "Top" : "Bot"} ${formatOrdinal(inning)}`;
}

/** "2:05 PM", "TBA", "Top 5th", "Final", "Final/11", "Postponed", "Suspended" or "Cancelled". */
export function formatGameStatus(game: StatusFields): string {
  switch (game.status) {
    case "scheduled":
      return formatStartTime(game.startTime);
    case "live":
      return game.statusNote?.match(INNING_BREAK_NOTE)?.[0] ?? formatInning(game);
    case "final":
      return game.inning === null || game.inning === game.scheduledInnings
        ? "Final"
        : `Final/${game.inning}`;
    case "postponed":
      return isSuspended(game) ? "Suspended" : "Postponed";
    case "cancelled":
      return "Cancelled";
  }
}

/** Like `formatGameStatus`, but "No result" for a game that is still scheduled days after its date. */
export function formatStatusOnDate(game: StatusFields & Pick<Game, "date">, today: string): string {
  const isUnreported = game.status === "scheduled" && game.date < addDays(today, -1);
  return isUnreported ? "No result" : formatGameStatus(game);
}

/** The status note, such as "Rain delay", unless the formatted status already says the same. */
export function getStatusNote(game: Game): string | null {
  if (game.status === "scheduled" && hasScoreToShow(game))
    return game.statusNote ?? "To be resumed";
  return game.statusNote === formatGameStatus(game) ? null : game.statusNote;
}

/** "1-2", or null if the count is unknown. */
export function formatCount({ balls, strikes }: Pick<Game, "balls" | "strikes">): string | null {
  return balls === null || strikes === null ? null : `${balls}-${strikes}`;
}

/** "1 out", "2 outs", or null if `outs` is unknown. */
export function formatOuts(outs: number | null): string | null {
  if (outs === null) return null;
  return outs === 1 ? "1 out" : `${outs} outs`;
}

const BASE_NAMES = ["first", "second", "third"];

/** "Bases empty", "Runner on second", "Runners on first and third" or "Bases loaded". */
export function describeBases(bases: Bases): string {
  const occupied = BASE_NAMES.filter((_name, index) => bases[index]);
  if (occupied.length === 0) return "Bases empty";
  if (occupied.length === 3) return "Bases loaded";
  return `${occupied.length === 1 ? "Runner" : "Runners"} on ${occupied.join(" and ")}`;
}

/** Whether the game is live or final. */
export function hasStarted({ status }: Pick<Game, "status">): boolean {
  return status === "live" || status === "final";
}

/** Whether the game has a score to show: it is live, final, or was interrupted after play began. */
export function hasScoreToShow(game: Game): boolean {
  if (hasStarted(game)) return true;
  const { status, homeRuns, awayRuns, inning } = game;
  if (status === "cancelled" || homeRuns === null || awayRuns === null) return false;
  // Some sources report 0-0 in the 1st for a game that was postponed before its first pitch.
  const isPostponedMidGame = status === "postponed" && (inning ?? 1) > 1;
  return isSuspended(game) || isPostponedMidGame || homeRuns + awayRuns > 0;
}

/** The count, outs and bases of the half inning in progress, or null if there is none. */
export function getSituation(game: Game) {
  if (game.status !== "live" || isInningBreak(game)) return null;
  return { count: formatCount(game), outs: game.outs, bases: game.bases };
}

/** "1-2, 2 outs", without the parts that are unknown. Empty unless a half inning is in progress. */
export function formatCountAndOuts(game: Game): string {
  const situation = getSituation(game);
  return situation ? [situation.count, formatOuts(situation.outs)].filter(Boolean).join(", ") : "";
}

/** The side that won, or null for a tie, an unknown score or a game that is not final. */
export function getWinningSide(game: Pick<Game, "status" | "homeRuns" | "awayRuns">): Side | null {
  const { status, homeRuns, awayRuns } = game;
  if (status !== "final" || homeRuns === null || awayRuns === null) return null;
  if (homeRuns === awayRuns) return null;
  return homeRuns > awayRuns ? "home" : "away";
}

/** "LSU 1, Texas 2", or "LSU at Texas" if `game` has no score. */
export function formatScoreLine(game: Game, awayName: string, homeName: string): string {
  const { awayRuns, homeRuns } = game;
  const hasScore = hasScoreToShow(game) && awayRuns !== null && homeRuns !== null;
  return hasScore
    ? `${awayName} ${awayRuns}, ${homeName} ${homeRuns}`
    : formatMatchup(game, awayName, homeName);
}

/** A game as a screen reader says it: "LSU 1, Texas 2, Top 5th, 2 outs, Runner on second". */
export function describeGame(game: Game, awayName: string, homeName: string): string {
  const { outs = null, bases } = getSituation(game) ?? {};
  const situation = [formatOuts(outs), bases && describeBases(bases)];
  return [formatScoreLine(game, awayName, homeName), formatGameStatus(game), ...situation]
    .filter(Boolean)
    .join(", ");
}

/** "LSU at Texas", or "LSU vs Texas" at a neutral site. */
export function formatMatchup(
  { neutral }: Pick<Game, "neutral">,
  awayName: string,
  homeName: string,
): string {
  return `${awayName} ${neutral ? "vs" : "at"} ${homeName}`;
}
