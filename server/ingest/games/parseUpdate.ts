import { sumBy } from "es-toolkit";
import { z } from "zod";

import type { UpdateDigests } from "@chalkline/core/games/updates/trackedGame";
import { gameUpdateSchema, type GameUpdate } from "@chalkline/core/schemas/feed";

import { calculateDigests } from "./updateDigests";

const MAX_REPORTED_ISSUE_COUNT = 3;
const compiledUpdateSchema = z.compile(gameUpdateSchema, { strict: true });

export type ParsedUpdate = { update: GameUpdate; digests: UpdateDigests } | { error: string };

/** Validates `input`. An error names the first few invalid fields. */
export function parseUpdate(
  input: unknown,
  schema: z.ZodType<GameUpdate> = compiledUpdateSchema,
): ParsedUpdate {
  const result = schema.safeParse(input);
  if (result.success) return { update: result.data, digests: calculateDigests(result.data) };
  const problems = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => `${path.join(".") || "game"}: ${message}.`);
  return { error: problems.join(" ") };
}

/** The cost of a game without details, in rows. */
const GAME_COST = 20;
const TYPICAL_ROSTER_LENGTH = 80;
const PLAY_CHARACTERS_PER_ROW = 100;

/**
 * Estimates the work of storing `parsed`, in units of one box line. The rosters of a team's key do
 * not count: each post repeats them, and the key's limits bound their new names.
 */
export function estimateUpdateCost(parsed: ParsedUpdate, { isTeamKey = false } = {}): number {
  if ("error" in parsed) return 1;
  const { plays = [], box = [], roster = [] } = parsed.update;
  const playCost = sumBy(plays, (play) => Math.ceil(play.text.length / PLAY_CHARACTERS_PER_ROW));
  // Long rosters also lengthen the stored ones, which each later batch must load.
  const rosterCost = roster.length * (1 + roster.length / TYPICAL_ROSTER_LENGTH);
  return GAME_COST + playCost + box.length + (isTeamKey ? 0 : rosterCost);
}
