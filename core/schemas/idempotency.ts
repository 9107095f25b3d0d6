import { z } from "zod";

export const idempotencyKeySchema = z
  .string()
  .min(16)
  .max(100)
  .optional()
  .describe("A random string. A repeat with the same key returns the first request's record.");
