import { z } from "zod";

/** Trimmed text. A number becomes its digits, and any other value becomes "". */
export const textSchema = z
  .union([z.string(), z.number()])
  .transform((value) => String(value).trim())
  .catch("");

/** A count sent as a number or as digits. Any other value is unknown. */
export const countSchema = textSchema.transform((text) =>
  /^\d{1,3}$/.test(text) ? Number(text) : undefined,
);

export const flagSchema = z.boolean().optional().catch(undefined);

/** An object that is `undefined` where the reply has null or another type. */
export function buildOptionalSchema<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.object(shape).optional().catch(undefined);
}

/** A list without the items that do not match `itemSchema`, so that one bad row loses no other. */
export function buildListSchema<Item>(itemSchema: z.ZodType<Item>) {
  return z
    .array(itemSchema.nullable().catch(null))
    .transform((items) => items.filter((item) => item !== null));
}

/** The `teams` of a box score or play list, as the side of each `teamId`. */
export const sidesByTeamIdSchema = z
  .array(z.object({ teamId: textSchema, isHome: z.boolean() }))
  .length(2)
  .transform(
    (teams) =>
      new Map(teams.map(({ teamId, isHome }) => [teamId, isHome ? "home" : "away"] as const)),
  );
