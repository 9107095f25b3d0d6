import { z } from "zod";

import { SPORTS } from "../games/sports";

export const sportSchema = z.enum(SPORTS);

export const idSchema = z.string().min(1).max(120);

/** PostgreSQL cannot store U+0000 or half of a surrogate pair. */
export const textSchema = z
  .string()
  .trim()
  .refine((text) => !/[\0\p{Surrogate}]/u.test(text), "Invalid character");

/** A calendar date at the venue, as YYYY-MM-DD. */
export const dateSchema = z.iso.date().regex(/^(19|20)/, "The year must be from 1900 to 2099");

export const timestampSchema = z.iso
  .datetime({
    offset: true,
    error: "Expected a time with seconds and an offset, as in 2025-03-01T20:10:00Z",
  })
  .regex(/^(19|20)/, "The year must be from 1900 to 2099");

export const seasonSchema = z.coerce.number<number>().int().min(1900).max(2099);

export const idParamsSchema = z.object({ id: idSchema });

export const sportQuerySchema = z.object({ sport: sportSchema });

/** The query of a read whose `season` defaults to the latest season with a result. */
export const seasonQuerySchema = sportQuerySchema.extend({ season: seasonSchema.optional() });
export type SeasonQuery = z.infer<typeof seasonQuerySchema>;

export interface ErrorResponse {
  error: { code: string; message: string };
}
