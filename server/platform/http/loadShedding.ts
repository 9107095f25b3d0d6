import { AdmissionQueue } from "./admissionQueue";
import type { Routes } from "./routes";

declare module "fastify" {
  interface FastifyContextConfig {
    /** Its requests never wait for another to finish. For scores, feeds, health and long polls. */
    hasPriority?: boolean;
  }
}

/** Here a slot lasts one turn of the event loop. The backlog fits all long polls reconnecting at once. */
const PRIORITY_LIMITS = {
  slotCount: 64,
  slotsPerFlow: 8,
  maxWaitingCount: 20_000,
  maxWaitingPerFlow: 10_000,
};

/** Makes each routed request wait for a slot, before its body is read. */
export function registerLoadShedding(app: Routes): void {
  const standardQueue = new AdmissionQueue();
  const priorityQueue = new AdmissionQueue(PRIORITY_LIMITS);
  app.addHook("onRequest", async (request, reply) => {
    const { hasPriority } = request.routeOptions.config;
    const releaseSlot = await (hasPriority ? priorityQueue : standardQueue).acquireSlot(request);
    if (hasPriority) releaseSlot();
    else reply.raw.once("close", releaseSlot);
  });
}
