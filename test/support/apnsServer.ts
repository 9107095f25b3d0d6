import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import { constants, createServer } from "node:http2";
import { text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";

import { memoize } from "es-toolkit";
import { jwtVerify } from "jose";

const MAX_PAYLOAD_BYTES = 4096;
const WHITE = "#FFFFFF";
const BADGE = {
  name: "Texas",
  initials: "TEX",
  backgroundColor: WHITE,
  borderColor: WHITE,
  textColor: WHITE,
};

export const ACTIVITY_APPEARANCE = {
  away: { ...BADGE, name: "UC Davis", logoUri: "file:///group/ExpoWidgets/uc-davis.png" },
  home: BADGE,
  colors: { background: WHITE, text: WHITE, secondaryText: WHITE, live: WHITE, accent: WHITE },
};

/**
 * Starts an HTTP/2 server on loopback that records requests and responds as APNs documents. A
 * connection has one stream until a request has authenticated, and then `maxConcurrentStreams`.
 */
export async function startApnsServer({ responseDelayMs = 0, maxConcurrentStreams = 1000 } = {}) {
  const { privateKey, publicKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const requests = [];
  const sessions = [];
  const authenticatedSessions = new WeakSet();
  const failuresByToken = new Map();
  let openRequestCount = 0;

  const verifyAuthorization = memoize((authorization) =>
    jwtVerify(authorization.replace("bearer ", ""), publicKey).then(
      () => true,
      () => false,
    ),
  );

  async function authenticateRequest({ headers, stream: { session } }) {
    const isValid = await verifyAuthorization(headers.authorization);
    if (isValid && !session.destroyed && !authenticatedSessions.has(session)) {
      authenticatedSessions.add(session);
      session.settings({ maxConcurrentStreams });
    }
    return isValid;
  }

  function takeFailure({ token, body }, isAuthenticated) {
    if (!isAuthenticated) return { status: 403, reason: "InvalidProviderToken" };
    if (Buffer.byteLength(body) > MAX_PAYLOAD_BYTES) {
      return { status: 413, reason: "PayloadTooLarge" };
    }
    const failure = failuresByToken.get(token);
    failuresByToken.delete(token);
    return failure;
  }

  async function handleRequest(request, response) {
    const [isAuthenticated, body] = await Promise.all([
      authenticateRequest(request),
      text(request),
    ]);
    const record = {
      token: request.url.replace("/3/device/", ""),
      headers: request.headers,
      body,
      aps: JSON.parse(body).aps,
      concurrentCount: ++openRequestCount,
    };
    await sleep(responseDelayMs);
    openRequestCount--;
    requests.push({ ...record, respondedAtMs: performance.now() });

    const failure = takeFailure(record, isAuthenticated);
    if (!failure) response.writeHead(200).end();
    else if (failure === "disconnect") request.stream.session.destroy();
    else if (failure === "resetStream") request.stream.close(constants.NGHTTP2_REFUSED_STREAM);
    else response.writeHead(failure.status).end(JSON.stringify({ reason: failure.reason }));
  }

  const server = createServer({ settings: { maxConcurrentStreams: 1 } }, handleRequest);
  server.on("session", (session) => sessions.push(session));
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    publicKey,
    sessions,
    requests,
    settings: {
      APNS_URL: `http://127.0.0.1:${server.address().port}`,
      APNS_KEY: privateKey.export({ type: "pkcs8", format: "pem" }),
      APNS_KEY_ID: "KEY1234567",
      APNS_TEAM_ID: "TEAM123456",
      APNS_BUNDLE_ID: "test.chalkline.app",
    },
    listRequests: (token) => requests.filter((request) => request.token === token),
    /** `failure` is `{ status, reason }`, "resetStream", or "disconnect" to drop the connection. */
    failNextRequest: (token, failure) => failuresByToken.set(token, failure),
    async stop() {
      for (const session of sessions) session.destroy();
      if (server.listening) await new Promise((resolve) => server.close(resolve));
    },
  };
}
