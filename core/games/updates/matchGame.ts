import { MINUTE_MS } from "../../format/durations";
import { hasStarted } from "../gameStatus";
import { listSourceLinks } from "./sourceLinks";
import type { ResolvedUpdate, TrackedGame } from "./trackedGame";

/** Two starts closer together than this cannot belong to consecutive games. It exceeds one time zone. */
const MIN_GAME_DURATION_MS = 90 * MINUTE_MS;

/** How much later `update` starts than `game`, or `null` if their starts cannot be compared. */
function calculateStartOffsetMs(
  { fields, state }: TrackedGame,
  update: ResolvedUpdate,
): number | null {
  if (update.startTime && fields.startTime) {
    return Date.parse(update.startTime) - Date.parse(fields.startTime);
  }
  if (update.localStartTime && state.localStartTime) {
    const parseTime = (time: string) => Date.parse(`${update.date}T${time}Z`);
    return parseTime(update.localStartTime) - parseTime(state.localStartTime);
  }
  return null;
}

function hasSameStart(game: TrackedGame, update: ResolvedUpdate): boolean {
  return calculateStartOffsetMs(game, update) === 0;
}

export function hasDifferentStart(game: TrackedGame, update: ResolvedUpdate): boolean {
  return (calculateStartOffsetMs(game, update) ?? 0) !== 0;
}

export function hasSameScore({ fields }: TrackedGame, update: ResolvedUpdate): boolean {
  const { homeRuns = null, awayRuns = null } = update;
  return update.homeId === fields.homeId
    ? homeRuns === fields.homeRuns && awayRuns === fields.awayRuns
    : homeRuns === fields.awayRuns && awayRuns === fields.homeRuns;
}

/** Whether the source of `update` already lists `game` under another id. */
function hasOtherSourceId(game: TrackedGame, update: ResolvedUpdate): boolean {
  return update.sourceId !== undefined && listSourceLinks(game, update.source).length > 0;
}

/** Whether one of the two had ended when the other began, as in a doubleheader. */
function isConsecutiveGame(game: TrackedGame, update: ResolvedUpdate): boolean {
  const offsetMs = calculateStartOffsetMs(game, update) ?? 0;
  if (Math.abs(offsetMs) < MIN_GAME_DURATION_MS) return false;
  // Two sources that agree on the score more likely disagree on one game's start.
  if (update.sourceId !== undefined && hasSameScore(game, update)) return false;
  return offsetMs > 0
    ? game.fields.status === "final"
    : update.status === "final" && hasStarted(game.fields);
}

function getGameNumberOnDate({ fields, state }: TrackedGame, date: string): number {
  return state.movedFrom?.date === date ? state.movedFrom.gameNumber : fields.gameNumber;
}

function isCandidate(game: TrackedGame, update: ResolvedUpdate): boolean {
  const { movedFrom, reportedGameNumber } = game.state;
  if (movedFrom?.date === update.date) return !hasOtherSourceId(game, update);
  if (movedFrom?.wasLive) {
    // On its new date, a resumed game must not absorb the game that was scheduled there.
    return (
      !hasOtherSourceId(game, update) && (hasSameStart(game, update) || hasSameScore(game, update))
    );
  }
  if (!hasOtherSourceId(game, update)) return true;
  if (update.gameNumber !== undefined && update.gameNumber === reportedGameNumber) {
    return !hasDifferentStart(game, update);
  }
  return hasSameStart(game, update) && hasSameScore(game, update);
}

function findBestMatch<Game extends TrackedGame>(
  games: Game[],
  update: ResolvedUpdate,
): Game | undefined {
  const candidates = games.filter((game) => isCandidate(game, update));
  if (update.gameNumber !== undefined) {
    return (
      candidates.find((game) => getGameNumberOnDate(game, update.date) === update.gameNumber) ??
      candidates.find((game) => !game.state.reportedGameNumber && hasSameStart(game, update))
    );
  }

  const measureStartDistance = (game: Game) =>
    Math.abs(calculateStartOffsetMs(game, update) ?? MIN_GAME_DURATION_MS);
  // A final with the update's score comes first, then unfinished games, then other finals.
  const rankByResult = (game: Game) => {
    if (game.fields.status !== "final") return 1;
    return hasSameScore(game, update) && update.status === "final" ? 0 : 2;
  };
  return (
    candidates
      .filter((game) => !isConsecutiveGame(game, update))
      // While game 1 is missing, an update is game 2 only if its start or score says so.
      .filter(
        (game) =>
          getGameNumberOnDate(game, update.date) <= games.length ||
          measureStartDistance(game) < MIN_GAME_DURATION_MS ||
          (hasStarted(update) && hasSameScore(game, update)),
      )
      .sort(
        (a, b) =>
          measureStartDistance(a) - measureStartDistance(b) ||
          rankByResult(a) - rankByResult(b) ||
          a.fields.gameNumber - b.fields.gameNumber,
      )[0]
  );
}

/**
 * Finds the game that `update` describes when its source id is absent or new. `games` are those
 * between the same two teams on the update's date, including games that began on that date.
 */
export function matchGame<Game extends TrackedGame>(
  games: Game[],
  update: ResolvedUpdate,
): Game | undefined {
  const rescheduledGames = games.filter(
    ({ fields, state }) => state.movedFrom?.rescheduledBy && fields.date !== update.date,
  );
  const match = findBestMatch(
    games.filter((game) => !rescheduledGames.includes(game)),
    update,
  );
  // A new id that is scheduled there may instead be another game of a series that shifted by a day.
  const mayBeOutdated =
    update.sourceId === undefined ? !hasStarted(update) : update.status === "postponed";
  return match ?? (mayBeOutdated ? findBestMatch(rescheduledGames, update) : undefined);
}
