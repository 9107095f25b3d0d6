import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";

import type { ServerContext } from "../context";
import { HttpError } from "./errors";
import type { Routes } from "./routes";

/** High enough for a stadium whose fans share one address. */
const REQUESTS_PER_MINUTE_PER_ADDRESS = 30_000;

const CONTENT_SECURITY_DIRECTIVES = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'"],
  // react-native-web inserts its style sheet at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", "data:", "blob:"],
  connectSrc: ["'self'", "blob:", "https://notify.bugsnag.com"],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

export async function registerSecurity(app: Routes, { cache }: ServerContext): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_DIRECTIVES },
    crossOriginResourcePolicy: { policy: "cross-origin" },
  });
  // Any origin may call: credentials travel in a bearer header, which browsers never add themselves.
  await app.register(cors, {
    origin: "*",
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    maxAge: 86_400,
  });
  await app.register(rateLimit, {
    max: REQUESTS_PER_MINUTE_PER_ADDRESS,
    timeWindow: "1 minute",
    // Requests for a cached URL share one load, so their number adds no database work.
    allowList: (request) => request.method === "GET" && cache.hasResponse(request.url),
    errorResponseBuilder: (_request, { after }) =>
      new HttpError(429, "rate_limited", `Too many requests. Try again in ${after}.`),
  });
}
