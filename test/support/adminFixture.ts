import { beforeAll } from "vitest";

import { ADMIN_EMAIL } from "./adminTest";

/** Sends requests under /admin to the server of `feed`, a `useFeedFixture` result. */
export function useAdminFixture(feed) {
  let token;
  beforeAll(async () => {
    ({ token } = await feed.server.createSession(ADMIN_EMAIL, "admin"));
  });
  const request = (method, path, body, headers) =>
    feed.server.request(method, `/admin${path}`, { token, body, headers });
  return {
    request,
    getJson: (path) => feed.server.getJson(`/admin${path}`, { token }),
    correctGame: ({ gameId }, correction) =>
      request("PATCH", `/games/${gameId}/correction`, correction),
    voidGame: ({ gameId }) => request("POST", `/games/${gameId}/void`),
    restoreGame: ({ gameId }) => request("POST", `/games/${gameId}/restore`),
    async uploadFile(xml, sport = "baseball") {
      const headers = { "content-type": "application/xml" };
      return (await request("POST", `/press-box-files?sport=${sport}`, xml, headers)).body
        .results[0];
    },
  };
}
