import { groupByHalfInning, listItems, SIDES } from "./halfInnings";
import { hasUncountedPlay, isAbridged, type Coverage } from "./lines/coverage";
import { assignFielders } from "./lines/fielders";
import { fillLines } from "./lines/fillLines";
import { hasEveryOut, omitUnplayedHalfInning } from "./lines/reconcile";
import { buildLineScore, fillRunningScore } from "./lines/score";
import { TeamPlayers, type GamePlayers } from "./names/teamPlayers";
import { assignPitchers } from "./pitchers/assignPitchers";
import { chargeRuns } from "./pitchers/chargeRuns";
import { completeBattingOrders } from "./state/battingOrder";
import { buildLiveState } from "./state/liveState";
import { findMatchup } from "./state/matchup";
import { readEvents } from "./state/readEvents";
import { findUnannouncedTiebreaker } from "./state/tiebreaker";
import type { PlayEvent, ReportedGame, Scorebook } from "./types";

function readGame({ plays }: ReportedGame, players: GamePlayers) {
  const reportedHalfInnings = groupByHalfInning(plays);
  const reading = readEvents(reportedHalfInnings, players);
  const tiebreakerInning = findUnannouncedTiebreaker(reading.halfInnings);
  return tiebreakerInning ? readEvents(reportedHalfInnings, players, tiebreakerInning) : reading;
}

/** Where a scorer records no pitches, "(0-0)" does not mean that the first pitch was put in play. */
function clearUnrecordedPitchCounts(events: PlayEvent[]): void {
  if (events.some(({ plateAppearance }) => plateAppearance?.pitchSequence)) return;
  for (const { plateAppearance } of events) if (plateAppearance) plateAppearance.pitchCount = null;
}

/** Reads the plays of `game` as a scorer would. It does not modify `game`. See docs/scorebook.md. */
export function buildScorebook(game: ReportedGame): Scorebook {
  const players = { away: new TeamPlayers(game, "away"), home: new TeamPlayers(game, "home") };
  const { halfInnings, orders } = readGame(game, players);
  const events = listItems(halfInnings);
  clearUnrecordedPitchCounts(events);
  completeBattingOrders(orders, players);

  const currentPitchers = {
    away: assignPitchers(events, "away", players.away),
    home: assignPitchers(events, "home", players.home),
  };
  for (const { items } of halfInnings) chargeRuns(items);
  for (const side of SIDES) assignFielders(events, side, players[side]);

  const playedHalfInnings = omitUnplayedHalfInning(game, halfInnings);
  const coverage: Coverage = {
    hasEveryRun: fillRunningScore(game, events),
    hasEveryOut: hasEveryOut(game, playedHalfInnings) && !hasUncountedPlay(events),
    isAbridged: isAbridged(game.box, events),
  };
  const { hasEveryRun } = coverage;
  const liveState = buildLiveState(game, events, orders, currentPitchers);
  return {
    events,
    liveState,
    matchup: findMatchup(game, liveState, players, orders),
    battingOrders: { away: orders.away.slots, home: orders.home.slots },
    isReconciled: hasEveryRun && coverage.hasEveryOut,
    lineScore: hasEveryRun ? buildLineScore(playedHalfInnings, coverage) : null,
    lines: fillLines(game, players, halfInnings, coverage),
  };
}
