import { WIRING } from "@chalkline/core/tournaments/formats";
import type { Sport } from "@chalkline/core/games/sports";

export interface Point {
  x: number;
  y: number;
}

export const NODE_WIDTH = 260;
export const NODE_HEIGHT = 132;

const PADDING = 20;
const HEADING_HEIGHT = 44;
const COLUMN_PITCH = NODE_WIDTH + 60;
const ROW_PITCH = NODE_HEIGHT + 20;

/** The pools mirror each other, so that softball's crossover joins two neighbouring losers' paths. */
const ROWS_BY_SLOT: Record<number, number> = {
  1: 0,
  2: 1,
  7: 0.5,
  5: 2,
  9: 2,
  11: 0.5,
  13: 1.5,
  3: 4.2,
  4: 5.2,
  8: 4.7,
  6: 3.2,
  10: 3.2,
  12: 4.2,
  14: 5.2,
  15: 1.9,
  16: 2.9,
  17: 3.9,
};
const LAST_ROW = Math.max(...Object.values(ROWS_BY_SLOT));
const FINAL_ROUND = 5;

function getCellOrigin(round: number, row: number): Point {
  return { x: PADDING + (round - 1) * COLUMN_PITCH, y: PADDING + HEADING_HEIGHT + row * ROW_PITCH };
}

export function getNodeOrigin({ round, slot }: { round: number; slot: number }): Point {
  return getCellOrigin(round, ROWS_BY_SLOT[slot] ?? 0);
}

export function getNodeCenter(node: { round: number; slot: number }): Point {
  const { x, y } = getNodeOrigin(node);
  return { x: x + NODE_WIDTH / 2, y: y + NODE_HEIGHT / 2 };
}

export function getHeadingOrigin(round: number): Point {
  return { x: getCellOrigin(round, 0).x, y: PADDING };
}

export const CHAMPION_ORIGIN = getCellOrigin(FINAL_ROUND, 0.5);

const lastCell = getCellOrigin(FINAL_ROUND, LAST_ROW);
export const TREE_SIZE = {
  width: lastCell.x + NODE_WIDTH + PADDING,
  height: lastCell.y + NODE_HEIGHT + PADDING,
};

/** Runs level from `from` to the gutter before `to`, and curves to `to` inside that gutter. */
function buildConnectorPath(from: Point, to: Point): string {
  if (from.x === to.x) return `M${from.x} ${from.y}V${to.y}`;
  const endX = to.x - NODE_WIDTH / 2;
  const curveStartX = endX - (COLUMN_PITCH - NODE_WIDTH);
  const middleX = (curveStartX + endX) / 2;
  return `M${from.x} ${from.y}H${curveStartX}C${middleX} ${from.y} ${middleX} ${to.y} ${endX} ${to.y}`;
}

/** One connector for each team that moves on, in the colour of the `round` that it reaches. */
export function listConnectors(sport: Sport): { path: string; round: number; isLoser: boolean }[] {
  const wiring = WIRING[sport];
  const getCenter = (slot: number) => getNodeCenter({ slot, round: wiring[slot - 1]?.round ?? 1 });
  return wiring.flatMap(({ number, round, sources, rematchOf }) => {
    const origins = rematchOf ? [{ outcome: "winner", matchupNumber: rematchOf }] : sources;
    return origins.map(({ outcome, matchupNumber }) => {
      // A pool's line to the finals leaves from the game that is always played.
      const fromNumber = rematchOf ?? wiring[matchupNumber - 1]?.rematchOf ?? matchupNumber;
      return {
        path: buildConnectorPath(getCenter(fromNumber), getCenter(number)),
        round,
        isLoser: outcome === "loser",
      };
    });
  });
}
