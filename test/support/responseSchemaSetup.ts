import { mkdirSync, writeFileSync } from "node:fs";
import { dirname, resolve } from "node:path";

import fastify from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { z } from "zod";

import { FEATURES } from "../../server/features";

const OUTPUT_FILE = resolve(import.meta.dirname, "../dist/responseSchemas.json");

/** Accepts any property access or call. No handler runs, so the routes need no real context. */
const stubContext = new Proxy(() => undefined, {
  get: (_target, key) => (key === Symbol.toPrimitive ? () => 1 : stubContext),
  apply: () => stubContext,
});

async function listRoutes() {
  const routes = [];
  const app = fastify()
    .decorate("addRawHandler", () => undefined)
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler);
  app.addHook("onRoute", (route) => void routes.push(route));
  for (const { registerRoutes, registerAdminRoutes } of FEATURES) {
    await app.register(async (scope) => void registerRoutes?.(scope, stubContext));
    await app.register(async (scope) => void registerAdminRoutes?.(scope, stubContext), {
      prefix: "/admin",
    });
  }
  return routes;
}

/**
 * The global setup of the runners that use the fake API. Jest's React Native environment cannot
 * import the server, so each route's zod response schema reaches the tests as JSON Schema.
 */
export default async function writeResponseSchemas() {
  const entries = (await listRoutes()).map(({ method, url, schema }) => {
    const bodySchema = schema?.response?.[200] ?? schema?.response?.[201];
    return {
      method,
      url,
      jsonSchema: bodySchema ? z.toJSONSchema(bodySchema, { io: "input" }) : null,
    };
  });
  mkdirSync(dirname(OUTPUT_FILE), { recursive: true });
  writeFileSync(OUTPUT_FILE, JSON.stringify(entries));
  process.env.RESPONSE_SCHEMAS_FILE = OUTPUT_FILE;
}
