import type { Side } from "../../schemas/games";
import {
  getBattingSide,
  getFieldingSide,
  OUTS_PER_HALF_INNING,
  type HalfInning,
} from "../halfInnings";
import type { GamePlayers } from "../names/teamPlayers";
import type { Base } from "../playDetails";
import { VACANT_NAME, type ParsedPlacedRunner } from "../text/lineupChanges";
import type { ParsedAction } from "../text/parseAction";
import { parsePlayText, type ParsedPlay } from "../text/parsePlayText";
import type { PlayEvent, ReportedPlay } from "../types";
import { applyAction, listErrors } from "./applyAction";
import {
  advanceBattingOrder,
  createBattingOrder,
  getBatter,
  substituteBatter,
  type BattingOrders,
} from "./battingOrder";
import { applyReportedState, getBases, getRunners, type InningState } from "./inningState";
import { resolveSubstitution, substituteRunner } from "./substitutions";

interface Context {
  players: GamePlayers;
  orders: BattingOrders;
  offense: Side;
  defense: Side;
  state: InningState;
}

function createEvent(context: Context, play: ReportedPlay): PlayEvent {
  const { players, orders, offense, defense, state } = context;
  const { batter, pitcher } = play;
  return {
    seq: play.seq,
    inning: play.inning,
    half: play.half,
    kind: "note",
    isPartial: false,
    result: null,
    plateAppearance: null,
    batter:
      batter && batter !== VACANT_NAME
        ? players[offense].resolveName(batter, "bat")
        : getBatter(orders[offense]),
    pitcher:
      pitcher && pitcher !== VACANT_NAME ? players[defense].resolveName(pitcher, "pitch") : null,
    outsBefore: state.outs,
    outsAfter: null,
    basesBefore: getBases(state),
    basesAfter: null,
    runnersBefore: getRunners(state),
    runnersAfter: null,
    moves: [],
    outsRecorded: 0,
    runsScored: 0,
    errors: [],
    substitution: null,
    homeRuns: play.homeRuns ?? null,
    awayRuns: play.awayRuns ?? null,
  };
}

function readAction(context: Context, event: PlayEvent, action: ParsedAction, play: ReportedPlay) {
  const { players, orders, offense, defense, state } = context;
  if (action.plateAppearance && action.clauses[0]) {
    event.plateAppearance = action.plateAppearance;
    event.result = action.plateAppearance.result;
    const isReported = play.batter && play.batter !== VACANT_NAME;
    event.batter =
      (isReported && event.batter) || players[offense].resolveName(action.clauses[0].name, "bat");
    advanceBattingOrder(orders[offense], event.batter);
  }
  // An action after the third out means that an earlier play was misread or repeated.
  if (state.outs === OUTS_PER_HALF_INNING) event.outsBefore = state.outs = null;
  applyAction(state, event, action, players[offense]);
  event.errors = listErrors(action, players[defense]);
  event.isPartial = action.isPartial;
  if (event.result) event.kind = "plate_appearance";
  else if (event.moves.length > 0) event.kind = "baserunning";
}

function placeRunner(context: Context, { name, base }: ParsedPlacedRunner, play: ReportedPlay) {
  // One scoring program writes the batter's name before the runner's.
  const prefixLength = play.batter && name.startsWith(`${play.batter} `) ? play.batter.length : 0;
  const player = context.players[context.offense].resolveName(
    name.slice(prefixLength).trim(),
    "bat",
  );
  const others = context.state.runners?.filter((runner) => runner.base !== base);
  context.state.runners = others ? [...others, { base, player, isPlaced: true }] : null;
}

function applyPlay(context: Context, event: PlayEvent, parsed: ParsedPlay, play: ReportedPlay) {
  const { players, orders, offense, state } = context;
  if (parsed.kind === "action") return readAction(context, event, parsed, play);
  event.kind = parsed.kind;
  if (parsed.kind === "substitution") {
    event.substitution = resolveSubstitution(parsed, play.half, players);
    substituteBatter(orders[event.substitution.side], event.substitution);
    substituteRunner(state, event.substitution);
  } else if (parsed.kind === "placed_runner") {
    placeRunner(context, parsed, play);
  } else if (parsed.kind === "dropped_foul") {
    event.errors.push({ position: parsed.position, fielder: null });
  } else if (parsed.kind === "unreadable" && state.outs !== OUTS_PER_HALF_INNING) {
    state.outs = null;
    state.runners = null;
    orders[offense].currentIndex = null;
  }
}

function findBase({ state, players, offense }: Context, name: string): Base {
  return (
    state.runners?.find(({ player }) => player === players[offense].resolveName(name, "bat"))
      ?.base ?? 0
  );
}

function readHalfInning(context: Context, plays: ReportedPlay[]): PlayEvent[] {
  const { state } = context;
  const batters = context.players[context.offense];

  return plays.map((play) => {
    const trackedRunners = state.runners;
    applyReportedState(state, play, batters);
    const parsed = parsePlayText(play.text, (name) => findBase(context, name));
    // One scoring program states the outs of a substitution, but leaves out the runners.
    if (parsed.kind !== "action" && state.runners?.length === 0) state.runners = trackedRunners;
    const event = createEvent(context, play);
    applyPlay(context, event, parsed, play);
    event.outsAfter = state.outs;
    event.basesAfter = getBases(state);
    event.runnersAfter = getRunners(state);
    return event;
  });
}

/**
 * Turns plays into events, with pitchers only where the source states them. From `tiebreakerInning`
 * on, each half inning starts with the previous batter on second base.
 */
export function readEvents(
  reportedHalfInnings: HalfInning<ReportedPlay>[],
  players: GamePlayers,
  tiebreakerInning = Infinity,
) {
  const orders: BattingOrders = { away: createBattingOrder(), home: createBattingOrder() };
  const halfInnings = reportedHalfInnings.map(({ inning, half, items }): HalfInning<PlayEvent> => {
    const offense = getBattingSide(half);
    const state: InningState = { outs: 0, runners: [] };
    if (inning >= tiebreakerInning) {
      state.runners = [{ base: 2, player: getBatter(orders[offense], -1), isPlaced: true }];
    }
    const context = { players, orders, offense, defense: getFieldingSide(half), state };
    return { inning, half, items: readHalfInning(context, items) };
  });
  return { halfInnings, orders };
}
