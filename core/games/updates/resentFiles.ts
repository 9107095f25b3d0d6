import { isEqual } from "es-toolkit";

import { HOUR_MS } from "../../format/durations";
import { hasStarted } from "../gameStatus";
import { hasSameScore, matchGame } from "./matchGame";
import { hasOppositeSides, swapTeams } from "./swapSides";
import type { GameFields, ResolvedUpdate, TrackedGame } from "./trackedGame";

/** This many equal innings identify an unfinished game whose files have no id and no plays. */
const MIN_MATCHING_INNING_COUNT = 3;

function countCompletedInnings({ status, inning, lineScore }: GameFields): number {
  if (!lineScore) return 0;
  return status === "final" ? lineScore.away.innings.length : (inning ?? 1) - 1;
}

/** Whether `update` repeats every completed inning of `game`, and a final's result. */
function continuesGame(game: TrackedGame, update: ResolvedUpdate): boolean {
  const stored = hasOppositeSides(game.fields, update) ? swapTeams(game.fields) : game.fields;
  if (stored.status === "final" && !(update.status === "final" && hasSameScore(game, update))) {
    return false;
  }
  if (stored.status === "live" && !hasStarted(update)) return false;
  const inningCount = countCompletedInnings(stored);
  return (["away", "home"] as const).every((side) =>
    isEqual(
      stored.lineScore?.[side].innings.slice(0, inningCount) ?? [],
      update.lineScore?.[side].innings.slice(0, inningCount) ?? [],
    ),
  );
}

function isLaterVersion(game: TrackedGame, update: ResolvedUpdate): boolean {
  const stored = game.state.scoresheet;
  const incoming = update.scoresheet;
  if (!stored || !incoming) return false;
  const hasFileIds = stored.fileId !== undefined && incoming.fileId !== undefined;
  if (hasFileIds && stored.fileId !== incoming.fileId) return false;
  if (stored.resultDigest && stored.resultDigest === incoming.resultDigest) return true;
  if (!continuesGame(game, update)) return false;

  const inningCount = countCompletedInnings(game.fields);
  // A reused id must not take an unplayed game from the date on which a schedule lists it.
  if (hasFileIds) return inningCount > 0 || game.sourceLinks.length === 0;
  if (stored.openingDigest) return stored.openingDigest === incoming.openingDigest;
  const { status, homeRuns, awayRuns } = game.fields;
  const hasRuns = Boolean(homeRuns) || Boolean(awayRuns);
  return status !== "final" && hasRuns && inningCount >= MIN_MATCHING_INNING_COUNT;
}

/**
 * Finds the game whose press-box file `update` is a later version of, whatever its date and start
 * time. `games` are those between the same two teams.
 */
export function findResentGame<Game extends TrackedGame>(
  games: Game[],
  update: ResolvedUpdate,
): Game | undefined {
  const { gameNumber, date } = update;
  const matches = games.filter((game) => {
    const { fields, state } = game;
    const storedNumber = fields.date === date ? fields.gameNumber : state.reportedGameNumber;
    const isOtherNumber = gameNumber && storedNumber && gameNumber !== storedNumber;
    return !isOtherNumber && isLaterVersion(game, update);
  });
  return matches.find(({ fields }) => fields.date === date) ?? matches[0];
}

/** Whether `game` was suspended and resumes on `date`, rather than being played under a wrong date. */
function resumesOnDate({ fields, state }: TrackedGame, date: string): boolean {
  if (fields.status === "final" || fields.inning === null || date <= fields.date) return false;
  // From Florida to Hawaii, a date's games are played within 24 hours of 10:00 UTC.
  const elapsedMs = Date.parse(state.pushReceivedAt ?? "") - Date.parse(`${date}T10:00:00Z`);
  const wasScoredOnDate = elapsedMs >= 0 && elapsedMs < 24 * HOUR_MS;
  return !wasScoredOnDate;
}

/** Finds another source's record of `resentGame` among the games on the date of `update`. */
export function findRecordOnNewDate<Game extends TrackedGame>(
  resentGame: Game,
  gamesOnDate: Game[],
  update: ResolvedUpdate,
): Game | undefined {
  if (gamesOnDate.includes(resentGame) || resentGame.overrides) return undefined;
  if (resumesOnDate(resentGame, update.date)) return undefined;
  const isOnlyInFile = resentGame.sourceLinks.length === 0;
  const candidates = gamesOnDate.filter((game) =>
    game.fields.status === "final"
      ? update.status === "final" && hasSameScore(game, update)
      : isOnlyInFile && !game.state.scoresheet,
  );
  return matchGame(candidates, update);
}
