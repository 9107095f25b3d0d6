import { type Format, getMatchup, type Matchup } from "@chalkline/core/tournaments/formats";

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Connector {
  path: string;
  fromSlot: number;
  /** The round that it reaches. */
  round: number;
  isLoser: boolean;
}

export interface TreeLayout {
  size: Size;
  getOrigin: (slot: number) => Point;
  championOrigin: Point;
  /** The origin of every card, the champion's included. */
  cardOrigins: Point[];
  headings: { round: number; label: string; origin: Point }[];
  connectors: Connector[];
}

export const NODE_WIDTH = 260;
export const NODE_HEIGHT = 132;

const PADDING = 20;
const HEADING_HEIGHT = 44;
const COLUMN_GAP = 60;
const COLUMN_PITCH = NODE_WIDTH + COLUMN_GAP;
const ROW_PITCH = NODE_HEIGHT + 20;

export function getCardCenter({ x, y }: Point): Point {
  return { x: x + NODE_WIDTH / 2, y: y + NODE_HEIGHT / 2 };
}

/**
 * Maps each slot to its row. A matchup is centred between those whose winners it takes, one that
 * takes none gets the next free row, and a rematch goes under the game before it.
 */
function assignRows(format: Format, final: Matchup): Map<number, number> {
  const rows = new Map<number, number>();
  let nextFreeRow = 0;

  function placeMatchup(matchup: Matchup, isMirrored: boolean): number {
    const feeders = matchup.sources.flatMap((source) =>
      source.kind === "winner" ? getMatchup(format, source.slot) : [],
    );
    if (isMirrored) feeders.reverse();
    // Mirroring the second pool puts the two losers' paths side by side, for a crossover.
    const feederRows = feeders.map((feeder, index) =>
      placeMatchup(feeder, matchup === final && index === 1),
    );
    const row =
      feeders.length > 0 ? (Math.min(...feederRows) + Math.max(...feederRows)) / 2 : nextFreeRow++;
    matchup.slots.forEach((slot, index) => rows.set(slot, row + index));
    return row;
  }
  placeMatchup(final, false);
  return rows;
}

/** Runs level from `from` to the gutter before `to`, and curves to `to` inside that gutter. */
function buildConnectorPath(from: Point, to: Point): string {
  if (from.x === to.x) return `M${from.x} ${from.y}V${to.y}`;
  const endX = to.x - NODE_WIDTH / 2;
  const curveStartX = endX - COLUMN_GAP;
  const middleX = (curveStartX + endX) / 2;
  return `M${from.x} ${from.y}H${curveStartX}C${middleX} ${from.y} ${middleX} ${to.y} ${endX} ${to.y}`;
}

/** One connector for each team that moves on, and one from each game to its rematch. */
function listConnectors({ matchups }: Format, getOrigin: TreeLayout["getOrigin"]): Connector[] {
  return matchups.flatMap(({ slots, sources, round }) => {
    const connect = (fromSlot: number, toSlot: number, isLoser: boolean): Connector => {
      const path = buildConnectorPath(
        getCardCenter(getOrigin(fromSlot)),
        getCardCenter(getOrigin(toSlot)),
      );
      return { path, fromSlot, round, isLoser };
    };
    const [firstSlot, ...rematchSlots] = slots;
    const lastSlot = rematchSlots.at(-1);
    return [
      ...sources.flatMap((source) =>
        source.kind === "entrant" ? [] : connect(source.slot, firstSlot, source.kind === "loser"),
      ),
      ...(lastSlot ? [connect(firstSlot, lastSlot, false)] : []),
    ];
  });
}

/** Lays `format` out in one column a round, with the champion's card above the deciding games. */
export function computeLayout(format: Format): TreeLayout {
  const final = getMatchup(format, Math.max(...format.matchups.flatMap(({ slots }) => slots)));
  const rows = assignRows(format, final);
  const getRow = (slot: number) => rows.get(slot) ?? 0;
  const championRow = getRow(final.slots[0]) - 1;
  const firstRow = Math.min(0, championRow);

  const getColumnX = (round: number) => COLUMN_GAP + (round - 1) * COLUMN_PITCH;
  const getRowY = (row: number) => PADDING + HEADING_HEIGHT + (row - firstRow) * ROW_PITCH;
  const getOrigin = (slot: number) => ({
    x: getColumnX(getMatchup(format, slot).round),
    y: getRowY(getRow(slot)),
  });
  const championOrigin = { x: getColumnX(final.round), y: getRowY(championRow) };
  return {
    size: {
      width: getColumnX(final.round) + NODE_WIDTH + COLUMN_GAP,
      height: getRowY(Math.max(...rows.values())) + NODE_HEIGHT + PADDING,
    },
    getOrigin,
    championOrigin,
    cardOrigins: [...[...rows.keys()].map(getOrigin), championOrigin],
    headings: format.roundNames.map((label, index) => ({
      round: index + 1,
      label,
      origin: { x: getColumnX(index + 1), y: PADDING },
    })),
    connectors: listConnectors(format, getOrigin),
  };
}
