import { hasStarted } from "../gameStatus";
import { getSeasonOfDate, REGULATION_INNINGS } from "../sports";
import { hasOppositeSides, swapTeams, swapUpdateSides } from "./swapSides";
import type { FeedState, GameFields, ResolvedUpdate, TrackedGame } from "./trackedGame";

const NO_SITUATION = {
  balls: null,
  strikes: null,
  outs: null,
  bases: null,
  batter: null,
  pitcher: null,
};
const NO_SCORE = { homeRuns: null, awayRuns: null, inning: null, half: null, lineScore: null };

/** A game of which nothing is known but who plays, and on which date. */
export function createBlankGame({ sport, date, homeId, awayId }: ResolvedUpdate): TrackedGame {
  const fields: GameFields = {
    sport,
    season: getSeasonOfDate(date),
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
  return { fields, state: {}, heldFields: null, sourceLinks: [] };
}

/** The newest update decides which team is at home, unless a higher-ranking source has. */
export function orientUpdate(game: TrackedGame, update: ResolvedUpdate): ResolvedUpdate {
  const keepsSides =
    game.heldFields !== null || (update.source.kind === "pulled" && game.state.pushReceivedAt);
  return keepsSides && hasOppositeSides(game.fields, update) ? swapUpdateSides(update) : update;
}

/** Copies the values of `overrides` that are not `undefined` onto the keys that `base` has. */
function overrideFields(base: GameFields, overrides: Partial<GameFields>): GameFields {
  const entries = Object.entries(overrides).filter(
    ([key, value]) => key in base && value !== undefined,
  );
  return { ...base, ...Object.fromEntries(entries) };
}

function normalizeFields(fields: GameFields): GameFields {
  const { startTime, balls, strikes, outs, status } = fields;
  return {
    ...fields,
    startTime: startTime && new Date(startTime).toISOString(),
    balls: balls && Math.min(balls, 3),
    strikes: strikes && Math.min(strikes, 2),
    outs: outs && Math.min(outs, 2),
    ...(status !== "live" && NO_SITUATION),
    ...(status === "scheduled" && NO_SCORE),
  };
}

/** The season and start time of `stored` once it is on `date`, unless the update states them. */
function moveToDate(stored: GameFields, date: string): GameFields {
  if (date === stored.date) return stored;
  const isSameYear = getSeasonOfDate(date) === getSeasonOfDate(stored.date);
  return {
    ...stored,
    season: isSameYear ? stored.season : getSeasonOfDate(date),
    startTime: hasStarted(stored) ? stored.startTime : null,
  };
}

export function mergeFields(
  { fields, heldFields }: TrackedGame,
  update: ResolvedUpdate,
): GameFields {
  const stored = hasOppositeSides(fields, update) ? swapTeams(fields) : fields;
  // A note such as "Rain delay" describes one status, and ends with it.
  const statusNote = update.status === stored.status ? stored.statusNote : null;
  const moved = moveToDate(stored, heldFields?.date ?? update.date);
  return normalizeFields(overrideFields({ ...moved, statusNote }, { ...update, ...heldFields }));
}

export function mergeFeedState(game: TrackedGame, update: ResolvedUpdate, now: Date): FeedState {
  const { kind, name } = update.source;
  const { date, gameNumber, status } = game.fields;
  const state = { ...game.state };
  const newDate = game.heldFields?.date ?? update.date;
  if (newDate !== date) {
    delete state.reportedGameNumber;
    const wasLive = status === "live";
    const isRescheduling = !hasStarted(game.fields) && kind !== "correction";
    if (state.movedFrom?.rescheduledBy) delete state.movedFrom;
    if (isRescheduling) state.movedFrom ??= { date, gameNumber, wasLive, rescheduledBy: name };
    else if (wasLive || kind === "correction") state.movedFrom ??= { date, gameNumber, wasLive };
    if (state.movedFrom?.date === newDate) delete state.movedFrom;
  }
  if (update.gameNumber && update.date === newDate) state.reportedGameNumber = update.gameNumber;
  if (update.localStartTime) state.localStartTime = update.localStartTime;
  if (kind === "pushed") {
    state.pushedUpdatedAt = update.updatedAt;
    state.pushReceivedAt = now.toISOString();
    state.pushedStatus = update.status;
    if (update.box) state.hasPushedBox = update.box.length > 0;
  }
  const { homeRuns, awayRuns } = update;
  if (kind === "import" && homeRuns != null && awayRuns != null)
    state.importedRuns = [homeRuns, awayRuns];
  if (kind === "pulled") state.pulledUpdatedAt = update.updatedAt;
  else if (update.box ?? update.plays) state.detailStatus = update.status;
  return state;
}
