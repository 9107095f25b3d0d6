import type { Side } from "../../schemas/games";
import { getFieldingSide } from "../halfInnings";
import type { Player, PlayEvent } from "../types";

/** The events between two pitching changes of one side. */
export interface Stint {
  /** Null for the starter, until a later step identifies them. */
  pitcher: Player | null;
  /** The player whom the next pitcher replaced in the lineup. It need not be `pitcher`. */
  replacedPlayer: Player | null;
  events: PlayEvent[];
}

/** Divides the events that `side` fields by its announced and its stated pitchers. */
export function listStints(events: PlayEvent[], side: Side): [Stint, ...Stint[]] {
  let current: Stint = { pitcher: null, replacedPlayer: null, events: [] };
  const stints: [Stint, ...Stint[]] = [current];
  const startStint = (pitcher: Player, replacedPlayer: Player | null) => {
    if (pitcher === current.pitcher) return;
    const hasPitched = current.events.some(({ moves }) => moves.length > 0);
    if (!current.pitcher && !hasPitched) {
      current.pitcher = pitcher;
      return;
    }
    current.replacedPlayer = replacedPlayer;
    current = { pitcher, replacedPlayer: null, events: [] };
    stints.push(current);
  };

  for (const event of events) {
    const { substitution } = event;
    if (getFieldingSide(event.half) === side) {
      if (event.pitcher && !substitution) startStint(event.pitcher, null);
      current.events.push(event);
    }
    if (substitution?.side === side && substitution.position === "p" && substitution.incoming) {
      startStint(substitution.incoming, substitution.outgoing);
    }
  }
  return stints;
}
