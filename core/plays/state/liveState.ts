import type { Side } from "../../schemas/games";
import {
  getBattingSide,
  getFieldingSide,
  getHalfInningIndex,
  OUTS_PER_HALF_INNING,
} from "../halfInnings";
import type { LiveState, Player, PlayEvent, ReportedGame } from "../types";
import { getBatter, listNextBatters, type BattingOrders } from "./battingOrder";

/** Whether `lastEvent` leaves the game at the inning and outs that its source reports. */
export function hasCaughtUp({ inning, half, outs }: ReportedGame, lastEvent: PlayEvent): boolean {
  const isHalfOver = lastEvent.outsAfter === OUTS_PER_HALF_INNING;
  if (!inning) return true;
  if (!half) return inning <= lastEvent.inning + (isHalfOver ? 1 : 0);
  const lag = getHalfInningIndex({ inning, half }) - getHalfInningIndex(lastEvent);
  if (isHalfOver) return lag === 0 || (lag === 1 && !outs);
  return (
    lag === 0 && (outs == null || lastEvent.outsAfter === null || outs === lastEvent.outsAfter)
  );
}

/** A run that no play holds is the newest, unless earlier plays are missing or could not be read. */
function lacksLatestRun({ homeRuns, awayRuns }: ReportedGame, events: PlayEvent[]): boolean {
  const last = events.at(-1);
  if (!last || homeRuns == null || awayRuns == null) return false;
  if (last.homeRuns !== null) return last.homeRuns !== homeRuns || last.awayRuns !== awayRuns;
  return events[0]?.inning === 1 && events.every(({ basesAfter }) => basesAfter);
}

function countRecordedPitches(events: PlayEvent[], pitcher: Player): number | null {
  let total = 0;
  for (const { plateAppearance } of events.filter((event) => event.pitcher === pitcher)) {
    if (plateAppearance?.pitchCount === null) return null;
    total += plateAppearance?.pitchCount ?? 0;
  }
  return total;
}

type Situation = Pick<LiveState, "inning" | "half" | "outs" | "bases" | "runners">;

function getSituationAfter(event: PlayEvent): Situation {
  const { inning, half, outsAfter, basesAfter, runnersAfter } = event;
  if (outsAfter !== OUTS_PER_HALF_INNING) {
    return { inning, half, outs: outsAfter, bases: basesAfter, runners: runnersAfter };
  }
  return {
    inning: half === "top" ? inning : inning + 1,
    half: half === "top" ? "bottom" : "top",
    outs: 0,
    bases: [false, false, false],
    runners: [null, null, null],
  };
}

export function buildLiveState(
  game: ReportedGame,
  events: PlayEvent[],
  orders: BattingOrders,
  currentPitchers: Record<Side, Player | null>,
): LiveState | null {
  const lastEvent = events.at(-1);
  if (game.status !== "live" || !lastEvent || !hasCaughtUp(game, lastEvent)) return null;
  if (lacksLatestRun(game, events)) return null;
  const situation = getSituationAfter(lastEvent);
  const order = orders[getBattingSide(situation.half)];
  const pitcher = currentPitchers[getFieldingSide(situation.half)];
  return {
    ...situation,
    batter: getBatter(order),
    pitcher,
    pitchCount: pitcher && countRecordedPitches(events, pitcher),
    dueUp: listNextBatters(order),
  };
}
