import { z } from "zod";

export const headlineSchema = z
  .string()
  .trim()
  .min(1, "Write a headline.")
  .max(160, "Keep the headline to 160 characters.");

export const bodySchema = z.string().trim().max(20_000, "Keep the story to 20,000 characters.");

export const versionedSchema = z.object({
  version: z.int32().min(1).describe("The version that the change started from."),
});

export const pageQuerySchema = z.object({
  offset: z.coerce.number<number>().int().min(0).max(1_000_000).default(0),
});

export const pageSchema = z.object({
  nextOffset: z.int().nullable().describe("The `offset` of the next page, if there is one."),
});
export type Page = z.infer<typeof pageSchema>;
