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

function findViolation(request, body) {
  const route = findRoute(request);
  if (!route) return "The server has no such route.";
  route.schema ??= route.jsonSchema ? z.fromJSONSchema(route.jsonSchema) : z.null();
  const { error } = route.schema.safeParse(JSON.parse(JSON.stringify(body ?? null)));
  return error && z.prettifyError(error);
}

/** Throws unless the server has a route for `request` whose response schema accepts `body`. */
export function validateResponse(request, body) {
  const violation = findViolation(request, body);
  if (!violation) return;
  const error = new Error(
    `The fake response to ${request.method} ${request.path} is invalid:\n${violation}`,
  );
  // The app may catch the error, but console output always fails a Jest test.
  console.error(error);
  throw error;
}
