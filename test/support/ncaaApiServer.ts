import { once } from "node:events";
import { createServer } from "node:http";

import { buildPollReply, buildRpiReply } from "./ncaaApiReplies";

export const TODAY = "2026-04-24";
export const SOFTBALL_RPI_PATH = "/rankings/softball/d1/ncaa-womens-softball-rpi";

export function getScoreboardPath(date = TODAY, sport = "softball") {
  return `/scoreboard/${sport}/d1/${date.replaceAll("-", "/")}/all-conf`;
}

/** A small poll or RPI table, or ncaa-api's response where it has no data. */
function getDefaultReply(path) {
  if (path.startsWith("/scoreboard/")) return { status: 200, body: { games: [] } };
  if (path.endsWith("rpi")) {
    return { status: 200, body: buildRpiReply([{ School: "Texas" }], "Jun. 06 2025") };
  }
  if (path.startsWith("/rankings/")) return { status: 200, body: buildPollReply(["Texas"]) };
  if (/\/(boxscore|play-by-play)$/.test(path)) return { status: 502, body: "Error fetching data" };
  return { status: 404, body: { message: "Resource not found" } };
}

/** Starts a stand-in for ncaa-api on loopback, which answers with the replies that a test sets. */
export async function startNcaaApiServer() {
  const repliesByPath = new Map();
  const requests = [];

  const server = createServer((request, response) => {
    requests.push({ path: request.url, headers: request.headers });
    const { status, body } = repliesByPath.get(request.url) ?? getDefaultReply(request.url);
    if (typeof body === "function") body(response);
    else response.writeHead(status).end(typeof body === "string" ? body : JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  let isAvailable = true;
  server.on("connection", (socket) => isAvailable || socket.destroy());

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    countRequests: (path) => requests.filter((request) => request.path === path).length,
    /** `body` is JSON, text, or a function that writes the response. */
    setReply: (path, body, status = 200) => repliesByPath.set(path, { status, body }),
    /** While unavailable, the server drops every connection. */
    setAvailable(value) {
      isAvailable = value;
      if (!value) server.closeAllConnections();
    },
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}
