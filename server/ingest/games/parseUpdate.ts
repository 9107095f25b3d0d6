import type { z } from "zod";

import { gameUpdateSchema, type GameUpdate } from "@chalkline/core/schemas/feed";

const MAX_REPORTED_ISSUE_COUNT = 3;

export type ParsedUpdate = { update: GameUpdate } | { error: string };

/** Validates `input`. An error names the first few invalid fields. */
export function parseUpdate(
  input: unknown,
  schema: z.ZodType<GameUpdate> = gameUpdateSchema,
): ParsedUpdate {
  const result = schema.safeParse(input);
  if (result.success) return { update: result.data };
  const problems = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => `${path.join(".") || "game"}: ${message}.`);
  return { error: problems.join(" ") };
}
