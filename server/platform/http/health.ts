import { sql } from "kysely";
import { z } from "zod";

import type { ServerContext } from "../context";
import { HttpError } from "./errors";
import type { Routes } from "./routes";

const schema = {
  summary: "Check that the database answers",
  tags: ["Operation"],
  response: { 200: z.object({ status: z.literal("ok") }) },
};

export function registerHealthRoute(routes: Routes, { database }: ServerContext): void {
  routes.get("/health", { schema }, async () => {
    await sql`select 1`.execute(database).catch(() => {
      throw new HttpError(503, "database_unavailable", "The database is not answering.");
    });
    return { status: "ok" as const };
  });
}
