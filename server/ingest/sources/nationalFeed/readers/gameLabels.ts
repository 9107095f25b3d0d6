import { z } from "zod";

import { parseStageName } from "@chalkline/core/games/stageNames";
import type { GameUpdate } from "@chalkline/core/schemas/feed";

import { buildOptionalSchema, textSchema } from "./values";

/** The source marks only NCAA tournament games, so a missing label is unreported and never false. */
export type GameLabels = Pick<GameUpdate, "stage" | "postseason" | "network">;

const MAX_NETWORK_LENGTH = 80;

/** The fields that a scoreboard row and a contest share. */
export const labelsSchema = z.object({
  network: textSchema,
  bracketId: textSchema,
  championshipGame: buildOptionalSchema({ round: buildOptionalSchema({ title: textSchema }) }),
});

export function readGameLabels(reported: z.infer<typeof labelsSchema>): GameLabels {
  const { network, bracketId, championshipGame } = reported;
  const stage = parseStageName(championshipGame?.round?.title ?? "");
  return {
    ...((bracketId !== "" || stage) && { postseason: true }),
    ...(stage && { stage }),
    ...(network !== "" && { network: network.slice(0, MAX_NETWORK_LENGTH) }),
  };
}
