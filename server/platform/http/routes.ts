import type { IncomingMessage, Server, ServerResponse } from "node:http";

import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyReply,
  FastifySchema,
  RouteGenericInterface,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";

/** A Fastify scope whose routes take zod schemas. Each feature gets its own. */
export type Routes = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** The reply of a route that `Routes` declares with `RouteSchema`. */
export type RouteReply<RouteSchema extends FastifySchema> = FastifyReply<
  RouteGenericInterface,
  Server,
  IncomingMessage,
  ServerResponse,
  unknown,
  RouteSchema,
  ZodTypeProvider
>;
