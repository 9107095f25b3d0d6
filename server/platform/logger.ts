import type { FastifyRequest } from "fastify";
import { pino, type Logger } from "pino";

import { scrubPersonalData } from "@chalkline/core/accounts/scrubPersonalData";

/** Creates a JSON logger that writes route patterns instead of URLs, and scrubs error texts. */
export function createLogger(level: string): Logger {
  return pino({
    level,
    hooks: { streamWrite: scrubPersonalData },
    serializers: {
      req: (request: FastifyRequest) => ({
        method: request.method,
        route: request.routeOptions.url,
      }),
      err: (error: Error) => ({ type: error.name, message: error.message, stack: error.stack }),
    },
  });
}
