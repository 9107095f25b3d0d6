import { hash } from "node:crypto";

import type { AcceptedUpdate } from "./gameBatch";

/**
 * Drops the box score, roster and plays that repeat the previous update of their game, and records
 * their digests in its state. Most live snapshots change only the count, so this saves most queries.
 */
export function omitRepeatedDetails(accepted: AcceptedUpdate, sourceKey: string): AcceptedUpdate {
  const { game, swapsSides } = accepted;
  const { box, roster, plays, ...update } = accepted.update;
  const buildDigest = (details: unknown) =>
    hash(
      "sha256",
      JSON.stringify([sourceKey, game.fields.season, update.homeId, update.awayId, details]),
      "base64",
    );

  const previousState = game.state;
  game.state = {
    ...previousState,
    ...((box ?? roster) && { boxDigest: buildDigest([box, roster]) }),
    ...(plays && { playsDigest: buildDigest(plays) }),
  };
  if (swapsSides) return accepted;
  return {
    ...accepted,
    update: {
      ...update,
      ...(game.state.boxDigest !== previousState.boxDigest && { box, roster }),
      ...(game.state.playsDigest !== previousState.playsDigest && { plays }),
    },
  };
}
