import etag from "@fastify/etag";
import proxyAddr from "@fastify/proxy-addr";
import fastify, { LogController, type FastifyBaseLogger } from "fastify";
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from "fastify-type-provider-zod";

import type { ServerContext } from "../context";
import type { Feature } from "../feature";
import { restrictToAdmins, type AdminAuthenticator } from "./adminAccess";
import { createNotFoundError, sendError } from "./errors";
import { registerHealthRoute } from "./health";
import { createHttpServer, type RawHandler } from "./httpServer";
import { registerLoadShedding } from "./loadShedding";
import { registerOpenApi } from "./openApi";
import type { Routes } from "./routes";
import { registerSecurity } from "./security";
import { createTrustFunction } from "./trustProxy";
import { registerWebApp } from "./webApp";

const DEFAULT_BODY_LIMIT_BYTES = 256 * 1024;

/** Some clients declare a JSON body on every request, even on a DELETE that has none. */
function acceptEmptyJsonBodies(app: Routes): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser(
    "application/json",
    { parseAs: "string" },
    (request, body: string, done) => {
      if (body === "") done(null, undefined);
      else void parseJson(request, body, done);
    },
  );
}

export async function createApp(
  context: ServerContext,
  features: Feature[],
  authenticateAdmin: AdminAuthenticator,
): Promise<Routes> {
  const { LOG_LEVEL, TRUST_PROXY } = context.settings;
  const loggerInstance: FastifyBaseLogger = context.logger;
  const isTrusted = createTrustFunction(TRUST_PROXY);
  const rawHandlers: RawHandler[] = [context.cache.handleRequest.bind(context.cache)];
  const app = fastify({
    loggerInstance,
    logController: new LogController({
      disableRequestLogging: LOG_LEVEL !== "debug",
    }),
    trustProxy: TRUST_PROXY && isTrusted,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    frameworkErrors: sendError,
    serverFactory: (route) => createHttpServer(rawHandlers, route),
  }).withTypeProvider<ZodTypeProvider>();

  app.decorate("addRawHandler", (handler) => void rawHandlers.push(handler));
  app.decorate("readClientAddress", (request) => proxyAddr(request, isTrusted));
  acceptEmptyJsonBodies(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw createNotFoundError("address");
  });

  // Phones write responses to disk unless told not to, where private ones would outlive sign-out.
  app.addHook("onSend", (_request, reply, _payload, done) => {
    if (!reply.hasHeader("cache-control")) reply.header("cache-control", "no-store");
    done();
  });

  await registerSecurity(app, context);
  registerLoadShedding(app);
  await app.register(etag, { weak: true });
  await registerOpenApi(app);
  registerHealthRoute(app, context);
  if (context.webAppDirectory) await registerWebApp(app, context.webAppDirectory);

  for (const { registerRoutes, registerAdminRoutes } of features) {
    if (registerRoutes) {
      await app.register((routes: Routes) => Promise.resolve(registerRoutes(routes, context)));
    }
    if (registerAdminRoutes) {
      await app.register(
        (routes: Routes) => {
          restrictToAdmins(routes, authenticateAdmin);
          return Promise.resolve(registerAdminRoutes(routes, context));
        },
        { prefix: "/admin" },
      );
    }
  }
  return app;
}
