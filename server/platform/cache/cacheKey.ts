import type { FastifyRequest } from "fastify";

declare module "fastify" {
  interface FastifyContextConfig {
    /** Query parameters that do not change the response's body, such as a long poll's cursor. */
    uncachedParameters?: string[];
  }
}

type ValidatedValues = Record<string, unknown>;

function encodeValue(value: unknown): string {
  return encodeURIComponent(typeof value === "string" ? value : JSON.stringify(value));
}

/**
 * Rebuilds the request's URL from its validated values, so that an unknown parameter or another
 * spelling of a value gives the same key. Parameters keep their order, so the key of an ordinary
 * request equals its URL and is found ahead of the router.
 */
export function buildCacheKey({ url, params, query, routeOptions }: FastifyRequest): string {
  const { url: pattern = "", schema, config } = routeOptions;
  const path = pattern.replace(/:(\w+)/g, (_match, name: string) =>
    encodeValue((params as ValidatedValues)[name]),
  );
  if (!schema?.querystring) return path;

  const values = query as ValidatedValues;
  const [queryString = ""] = /(?<=[?#]).*/.exec(url) ?? [];
  const pairs = [...new Set(new URLSearchParams(queryString).keys())]
    .filter((name) => Object.hasOwn(values, name) && !config.uncachedParameters?.includes(name))
    .map((name) => `${name}=${encodeValue(values[name])}`);
  return pairs.length > 0 ? `${path}?${pairs.join("&")}` : path;
}
