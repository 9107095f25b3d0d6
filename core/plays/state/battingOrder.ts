import type { Side } from "../../schemas/games";
import { SIDES } from "../halfInnings";
import type { GamePlayers } from "../names/teamPlayers";
import type { Player, Substitution } from "../types";

export const LINEUP_SIZE = 9;

export interface BattingOrder {
  slots: (Player | null)[];
  /** The slot of the batter at the plate, or due next. Null after a play that could not be read. */
  currentIndex: number | null;
}

export type BattingOrders = Record<Side, BattingOrder>;

export function createBattingOrder(): BattingOrder {
  return { slots: new Array<Player | null>(LINEUP_SIZE).fill(null), currentIndex: 0 };
}

/** Returns the batter `offset` slots after the current one. -1 is the previous batter. */
export function getBatter({ slots, currentIndex }: BattingOrder, offset = 0): Player | null {
  if (currentIndex === null) return null;
  return slots[(currentIndex + offset + LINEUP_SIZE) % LINEUP_SIZE] ?? null;
}

/** The two batters after the current one, as far as they are known. */
export function listNextBatters(order: BattingOrder): Player[] {
  const onDeck = getBatter(order, 1);
  return [onDeck, onDeck && getBatter(order, 2)].filter((player) => player !== null);
}

/** Records a plate appearance. A batter who is in no slot is a starter or an unannounced substitute. */
export function advanceBattingOrder(order: BattingOrder, batter: Player): void {
  const isOutOfTurn = getBatter(order) !== batter && order.slots.includes(batter);
  const index = isOutOfTurn ? order.slots.indexOf(batter) : order.currentIndex;
  if (index === null) return;
  order.slots[index] = batter;
  order.currentIndex = (index + 1) % LINEUP_SIZE;
}

/** A substitute for a pitcher or a FLEX who does not bat takes no slot. */
export function substituteBatter(order: BattingOrder, substitution: Substitution): void {
  const { incoming, outgoing, position } = substitution;
  if (!incoming || order.slots.includes(incoming)) return;
  const outgoingIndex = outgoing ? order.slots.indexOf(outgoing) : -1;
  if (outgoingIndex !== -1) order.slots[outgoingIndex] = incoming;
  else if (position === "ph" && order.currentIndex !== null) {
    order.slots[order.currentIndex] = incoming;
  }
}

const MIN_CONFIRMED_SLOTS = 2;

/** Fills the slots of those who have not batted yet, if the box proves to be in batting order. */
export function completeBattingOrders(orders: BattingOrders, players: GamePlayers): void {
  const listStarters = (side: Side) =>
    players[side].lines
      .filter(({ line }) => line.type === "bat" && line.starter !== false)
      .map(({ player }) => player);
  const starters = { away: listStarters("away"), home: listStarters("home") };
  const isInBoxOrder = (side: Side) =>
    orders[side].slots.every(
      (player, index) => !player || [-1, index].includes(starters[side].indexOf(player)),
    );
  const confirmedSlots = orders.away.slots.filter(
    (player, index) => player === starters.away[index],
  );
  if (confirmedSlots.length < MIN_CONFIRMED_SLOTS || !SIDES.every(isInBoxOrder)) return;
  for (const side of SIDES) {
    if (starters[side].length < LINEUP_SIZE) continue;
    const { slots } = orders[side];
    orders[side].slots = slots.map((player, index) => player ?? starters[side][index] ?? null);
  }
}
