import { readFileSync } from "node:fs";

import { z } from "zod";

let routes;

/** The server's route for a request. As in Fastify, a static path wins over one with params. */
function findRoute({ method, path }) {
  routes ??= JSON.parse(readFileSync(process.env.RESPONSE_SCHEMAS_FILE, "utf8"));
  const candidates = routes.filter((route) => route.method === method);
  return (
    candidates.find(({ url }) => url === path) ??
    candidates.find(({ url }) => new RegExp(`^${url.replace(/:\w+/g, "[^/]+")}$`).test(path))
  );
}

/** Throws unless the server has a route for `request` whose response schema accepts `body`. */
export function validateResponse(request, body) {
  const name = `${request.method} ${request.path}`;
  const route = findRoute(request);
  if (!route)
    throw new Error(`The fake API responded to ${name}, which the server has no route for.`);
  route.schema ??= route.jsonSchema ? z.fromJSONSchema(route.jsonSchema) : z.null();
  const { error } = route.schema.safeParse(JSON.parse(JSON.stringify(body ?? null)));
  if (error)
    throw new Error(`The fake response to ${name} violates its schema:\n${z.prettifyError(error)}`);
}
