import { hash } from "node:crypto";

import type { UpdateDigests } from "@chalkline/core/games/updates/trackedGame";
import type { GameUpdate, PlayerReference } from "@chalkline/core/schemas/feed";

export function hashValue(value: unknown): string {
  return hash("sha1", JSON.stringify(value), "base64url");
}

function describePlayer(line: PlayerReference & { type?: string }): unknown[] {
  const { side, type, name, number, position, classYear, playerSourceId } = line;
  return [side, type, name, number, position, classYear, playerSourceId];
}

export function calculateDigests({ box, roster, plays, ...fields }: GameUpdate): UpdateDigests {
  // Details name their teams by side.
  const hashDetails = (details: unknown) => hashValue([fields.home, fields.away, details]);
  const details = {
    lineup: hashDetails([...(box ?? []), ...(roster ?? [])].map(describePlayer)),
    box: hashDetails(box),
    plays: hashDetails(plays),
  };
  return { ...details, content: hashValue([{ ...fields, updatedAt: undefined }, details]) };
}
