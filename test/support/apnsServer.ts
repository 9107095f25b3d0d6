import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http2";
import { text } from "node:stream/consumers";

/** Starts an HTTP/2 server on loopback that records requests and responds as APNs documents. */
export async function startApnsServer() {
  const { privateKey, publicKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const requests = [];
  const sessions = [];
  const failuresByToken = new Map();

  const server = createServer(async (request, response) => {
    const token = request.url.replace("/3/device/", "");
    const body = await text(request);
    requests.push({ token, headers: request.headers, body, aps: JSON.parse(body).aps });
    const failure = failuresByToken.get(token);
    failuresByToken.delete(token);
    if (!failure) response.writeHead(200).end();
    else if (failure === "disconnect") request.stream.session.destroy();
    else response.writeHead(failure.status).end(JSON.stringify({ reason: failure.reason }));
  });
  server.on("session", (session) => sessions.push(session));
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    publicKey,
    sessions,
    settings: {
      APNS_URL: `http://127.0.0.1:${server.address().port}`,
      APNS_KEY: privateKey.export({ type: "pkcs8", format: "pem" }),
      APNS_KEY_ID: "KEY1234567",
      APNS_TEAM_ID: "TEAM123456",
      APNS_BUNDLE_ID: "test.chalkline.app",
    },
    listRequests: (token) => requests.filter((request) => request.token === token),
    /** `failure` is `{ status, reason }`, or "disconnect" to drop the connection. */
    failNextRequest: (token, failure) => failuresByToken.set(token, failure),
    async stop() {
      for (const session of sessions) session.destroy();
      if (server.listening) await new Promise((resolve) => server.close(resolve));
    },
  };
}
