import { withTimeout } from "es-toolkit";
import { sql } from "kysely";
import { z } from "zod";

import type { ServerContext } from "../context";
import { HttpError } from "./errors";
import type { Routes } from "./routes";

const PROBE_TIMEOUT_MS = 1500;

const schema = {
  summary: "Check that the database responds",
  tags: ["Operation"],
  response: { 200: z.object({ status: z.literal("ok") }) },
};

export function registerHealthRoute(routes: Routes, { database }: ServerContext): void {
  // Concurrent requests share one probe, so the route needs no rate limit.
  let pendingProbe: Promise<void> | undefined;
  async function probeDatabase(): Promise<void> {
    try {
      await withTimeout(() => sql`select 1`.execute(database), PROBE_TIMEOUT_MS);
    } catch {
      throw new HttpError(503, "database_unavailable", "The database is not responding.");
    } finally {
      pendingProbe = undefined;
    }
  }

  routes.get("/health", { schema, config: { hasPriority: true, rateLimit: false } }, async () => {
    await (pendingProbe ??= probeDatabase());
    return { status: "ok" as const };
  });
}
