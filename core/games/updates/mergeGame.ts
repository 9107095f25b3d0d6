import { getGameSeason, isInSeason } from "../gameSeason";
import { formatInningBreak, isSuspended } from "../gameStatus";
import { REGULATION_INNINGS } from "../sports";
import { inheritFields } from "./inheritFields";
import { hasOppositeSides, swapTeams, swapUpdateSides } from "./swapSides";
import type { GameFields, ResolvedUpdate, TrackedGame } from "./trackedGame";

const NO_SITUATION = {
  balls: null,
  strikes: null,
  outs: null,
  bases: null,
  batter: null,
  pitcher: null,
  pitchSequence: null,
};
const NO_SCORE = { homeRuns: null, awayRuns: null, inning: null, half: null, lineScore: null };

/** A game of which nothing is known but who plays, and on which date. */
export function createBlankGame(update: ResolvedUpdate): TrackedGame {
  const { sport, date, homeId, awayId, teamNames } = update;
  const fields: GameFields = {
    sport,
    season: getGameSeason({ date }),
    date,
    startTime: null,
    gameNumber: 1,
    homeId,
    awayId,
    status: "scheduled",
    statusNote: null,
    scheduledInnings: REGULATION_INNINGS[sport],
    stage: null,
    neutral: null,
    conferenceGame: null,
    postseason: null,
    network: null,
    sourceOrder: null,
    venue: null,
    ...NO_SCORE,
    ...NO_SITUATION,
  };
  return { fields, state: teamNames ? { teamNames } : {}, overrides: null, sourceLinks: [] };
}

/** The newest update decides which team is at home, unless a higher-ranking source has. */
export function orientUpdate(game: TrackedGame, update: ResolvedUpdate): ResolvedUpdate {
  const keepsSides =
    game.overrides !== null || (update.source.kind === "pulled" && game.state.pushReceivedAt);
  return keepsSides && hasOppositeSides(game.fields, update) ? swapUpdateSides(update) : update;
}

/** Copies the values of `values` that are not `undefined` onto the keys that `base` has. */
function assignFields(base: GameFields, values: Partial<GameFields>): GameFields {
  const entries = Object.entries(values).filter(
    ([key, value]) => key in base && value !== undefined,
  );
  return { ...base, ...Object.fromEntries(entries) };
}

function normalizeFields(fields: GameFields): GameFields {
  const { startTime, statusNote, inning, half, balls, strikes, outs, status } = fields;
  const isThirdOut = status === "live" && outs !== null && outs >= 3;
  return {
    ...fields,
    startTime: startTime && new Date(startTime).toISOString(),
    balls: balls && Math.min(balls, 3),
    strikes: strikes && Math.min(strikes, 2),
    outs: outs && Math.min(outs, 2),
    ...(isThirdOut &&
      inning &&
      half && { statusNote: statusNote ?? formatInningBreak(inning, half) }),
    ...(status !== "live" && NO_SITUATION),
  };
}

/** A scheduled game has no score, unless it is a suspended game that is yet to resume. */
function settleScore(stored: GameFields, merged: GameFields): GameFields {
  const isSuspension = (game: GameFields) => game.status === "postponed" && isSuspended(game);
  if (isSuspension(merged) && merged.homeRuns === null) {
    const { homeRuns, awayRuns, inning, half, lineScore } = stored;
    return { ...merged, homeRuns, awayRuns, inning, half, lineScore };
  }
  if (merged.status !== "scheduled") return merged;
  const willResume =
    isSuspension(stored) || (stored.status === "scheduled" && stored.homeRuns !== null);
  return willResume ? merged : { ...merged, ...NO_SCORE };
}

/** A stated season applies until the game's date or stage puts it in another. */
function settleSeason(stored: GameFields, merged: GameFields, statedSeason?: number): number {
  if (statedSeason !== undefined && isInSeason(merged, statedSeason)) return statedSeason;
  const season = getGameSeason(merged);
  return season === getGameSeason(stored) ? stored.season : season;
}

export function mergeFields(game: TrackedGame, update: ResolvedUpdate): GameFields {
  const { fields, state, overrides } = game;
  const stored = hasOppositeSides(fields, update) ? swapTeams(fields) : fields;
  const overriddenUpdate = { ...update, ...overrides };
  const merged = assignFields(inheritFields(stored, overriddenUpdate, state), overriddenUpdate);
  const season = settleSeason(stored, merged, update.season);
  return normalizeFields({ ...settleScore(stored, merged), season });
}
