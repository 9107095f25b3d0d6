import { hash } from "node:crypto";

import { buildSourceKey } from "@chalkline/core/games/updates/sourceLinks";
import type { PlayerReference } from "@chalkline/core/schemas/feed";

import type { AcceptedUpdate } from "./gameBatch";

export interface DetailUpdate extends AcceptedUpdate {
  /** Whether the box score and roster list the same players, in the same order, as the last ones. */
  repeatsLineup: boolean;
  repeatsPlays: boolean;
}

function describePlayer(line: PlayerReference & { type?: string }): unknown[] {
  const { side, type, name, number, position, classYear, playerSourceId } = line;
  return [side, type, name, number, position, classYear, playerSourceId];
}

/**
 * Compares an update's details with the game's previous ones, and records their digests in its
 * state. Most live snapshots differ by one pitch, so they need no queries for players or plays.
 */
export function recordDetailDigests(accepted: AcceptedUpdate): DetailUpdate {
  const { game, update, swapsSides } = accepted;
  const { box, roster, plays, lineScore, status } = update;
  const scope = [buildSourceKey(update.source), game.fields.season, update.homeId, update.awayId];
  const buildDigest = (details: unknown) => hash("sha256", JSON.stringify([scope, details]));

  const previous = game.state;
  game.state = {
    ...previous,
    ...(box && { lineupDigest: buildDigest([...box, ...(roster ?? [])].map(describePlayer)) }),
    ...(plays && { playsDigest: buildDigest(plays) }),
    ...(box && { boxStatus: status }),
    // A correction repeats the stored line score.
    ...(lineScore && update.source.kind !== "correction" && { lineScoreStatus: status }),
  };
  return {
    ...accepted,
    repeatsLineup: !swapsSides && game.state.lineupDigest === previous.lineupDigest,
    repeatsPlays: !swapsSides && game.state.playsDigest === previous.playsDigest,
  };
}
