import proxyAddr from "@fastify/proxy-addr";

import type { Settings } from "../settings/settings";

export type TrustFunction = (address: string, hopIndex: number) => boolean;

/** Returns the test of whether a hop's X-Forwarded-For entry is to be believed. */
export function createTrustFunction(trustProxy: Settings["TRUST_PROXY"]): TrustFunction {
  if (Array.isArray(trustProxy)) return proxyAddr.compile(trustProxy);
  // Only the last entry is the proxy's own; a client can forge the earlier ones.
  return (_address, hopIndex) => trustProxy && hopIndex === 0;
}
