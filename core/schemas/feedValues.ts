import { z } from "zod";

import { textSchema } from "./common";

export const nameSchema = textSchema.min(1).max(120);
export const runsSchema = z.int().min(0).max(199);
export const inningSchema = z.int().min(1).max(40);
