import { getFieldingSide, listItems, SIDES, type HalfInning } from "../halfInnings";
import type { GamePlayers } from "../names/teamPlayers";
import type { FilledLine, Player, PlayEvent, ReportedGame } from "../types";
import { countBatting, EMPTY_BATTING_STATS } from "./countBatting";
import { countPitching } from "./countPitching";
import type { Coverage } from "./coverage";
import { countFielding } from "./fielders";
import { fillDecisions } from "./fillDecisions";
import { fillGroup, type LineGroup } from "./fillGroup";
import { exceedsScore } from "./score";
import { reassignUnmatchedBatters } from "./unmatchedBatters";

/** Fills the unknown figures of the box as far as `coverage` allows. */
export function fillLines(
  game: ReportedGame,
  players: GamePlayers,
  halfInnings: HalfInning<PlayEvent>[],
  coverage: Coverage,
): FilledLine[] {
  const lines = game.box.map((line, boxIndex): FilledLine => ({
    boxIndex,
    countedKeys: [],
    ...line,
  }));
  const events = listItems(halfInnings);
  // An abridged list lacks the runs that scored between pitches, yet has the plate appearances.
  const fitsScore = coverage.hasEveryRun || (coverage.isAbridged && !exceedsScore(game, events));
  if (!coverage.hasEveryOut || !fitsScore) return lines;

  const playerByLine = new Map(lines.map((line) => [line, players[line.side].getPlayer(line)]));
  const batting = countBatting(events);
  const pitching = countPitching(halfInnings);
  const fielding = countFielding(events);

  for (const side of SIDES) {
    reassignUnmatchedBatters(batting, players[side], side);
    const isUnknown = (player: Player | null) =>
      !player || (player.side === side && players[side].isUnmatched(player));
    const hasUnknownBatter = [...batting.keys()].some(isUnknown);
    const hasUnknownFielder = events.some(
      ({ half, errors }) =>
        getFieldingSide(half) === side && errors.some(({ fielder }) => isUnknown(fielder)),
    );
    const idleBatterStats = hasUnknownBatter ? null : EMPTY_BATTING_STATS;
    const groups: LineGroup[] = [
      { side, type: "bat", counted: batting, defaultStats: idleBatterStats },
      { side, type: "pitch", counted: pitching, defaultStats: null },
      { side, type: "field", counted: fielding, defaultStats: hasUnknownFielder ? null : { E: 0 } },
    ];
    for (const group of groups) fillGroup(playerByLine, group, coverage);
  }
  if (coverage.hasEveryRun) fillDecisions(playerByLine, game, events);
  return [...playerByLine.keys()];
}
