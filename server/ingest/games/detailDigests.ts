import { buildGameSourceKey } from "@chalkline/core/games/updates/sourceLinks";

import type { AcceptedUpdate } from "./gameBatch";
import { hashValue } from "./updateDigests";

export interface DetailUpdate extends AcceptedUpdate {
  /** Whether the box score and roster list the same players, in the same order, as the last ones. */
  repeatsLineup: boolean;
  /** Whether the stored box score is already the one that the update would leave. */
  repeatsBox: boolean;
  repeatsPlays: boolean;
}

/**
 * Compares an update's details with the game's previous ones, and records their digests in its
 * state. Most live snapshots differ by one pitch, so they need no queries for players or plays.
 */
export function recordDetailDigests(accepted: AcceptedUpdate): DetailUpdate {
  const { game, update, swapsSides } = accepted;
  const { box, plays, lineScore, status, digests } = update;
  const scope = [
    buildGameSourceKey(update.source),
    game.fields.season,
    update.homeId,
    update.awayId,
  ];

  const previous = game.state;
  game.state = {
    ...previous,
    ...(box && { lineupDigest: hashValue([scope, digests?.lineup]) }),
    ...(box && { boxDigest: hashValue([scope, digests?.box]) }),
    ...(plays && { playsDigest: hashValue([scope, digests?.plays]) }),
    ...(box && { boxStatus: status }),
    // A correction repeats the stored line score.
    ...(lineScore && update.source.kind !== "correction" && { lineScoreStatus: status }),
  };
  const repeatsLineup = !swapsSides && game.state.lineupDigest === previous.lineupDigest;
  // Only a pushed box score replaces the stored one whatever that holds.
  const isPushedBox = box !== undefined && update.source.kind === "pushed";
  return {
    ...accepted,
    repeatsLineup,
    repeatsBox: isPushedBox && repeatsLineup && game.state.boxDigest === previous.boxDigest,
    repeatsPlays: !swapsSides && game.state.playsDigest === previous.playsDigest,
  };
}
