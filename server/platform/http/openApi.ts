import swagger from "@fastify/swagger";
import swaggerUi from "@fastify/swagger-ui";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

import type { Routes } from "./routes";

/** Serves the API reference at /docs and its OpenAPI document at /docs/json. */
export async function registerOpenApi(app: Routes): Promise<void> {
  await app.register(swagger, {
    openapi: {
      info: { title: "Chalkline API", version: "1.1.1" },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
      security: [{}, { bearer: [] }],
    },
    transform: jsonSchemaTransform,
  });
  await app.register(swaggerUi, { routePrefix: "/docs", theme: { title: "Chalkline API" } });
}
