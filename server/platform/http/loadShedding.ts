import { AdmissionQueue } from "./admissionQueue";
import { createOverloadError } from "./errors";
import type { Routes } from "./routes";

declare module "fastify" {
  interface FastifyContextConfig {
    /** The route's requests skip the admission queue. For scores, feeds, health and long polls. */
    hasPriority?: boolean;
  }
}

/** Makes each request without priority wait for a slot, before its body is read. */
export function registerLoadShedding(app: Routes): void {
  const queue = new AdmissionQueue();
  app.addHook("onRequest", async (request, reply) => {
    if (request.routeOptions.config.hasPriority) return;
    const releaseSlot = await queue.acquireSlot(request);
    if (request.socket.destroyed) {
      releaseSlot();
      throw createOverloadError();
    }
    reply.raw.once("close", releaseSlot);
  });
}
