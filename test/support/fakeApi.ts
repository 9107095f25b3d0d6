import { buildGameDetail, buildTeamDirectory } from "./apiFixtures";
import { validateResponse } from "./validateResponse";

class ErrorReply {
  constructor(status, message, code) {
    this.status = status;
    this.body = { error: { code, message } };
  }
}

/** A response for `setResponse` that is an API error. */
export function buildErrorReply(status, message = "The request failed.", code = "failed") {
  return new ErrorReply(status, message, code);
}

/** An in-memory fake of the API that can delay or fail. It throws on a response that violates its schema. */
export function createFakeApi({ games: initialGames = [] } = {}) {
  const responses = new Map();
  const requests = [];
  let games = initialGames;
  let failure = null;
  let delay = Promise.resolve();

  /** `route` is like "GET /news". `response` is a body, an error reply, or `(request) => either`. */
  function setResponse(route, response) {
    responses.set(route, response);
  }

  function findResponse({ method, path }) {
    if (responses.has(`${method} ${path}`)) return responses.get(`${method} ${path}`);
    const game = games.find(({ id }) => path === `/games/${id}`);
    return game
      ? buildGameDetail(game)
      : buildErrorReply(404, "That page doesn’t exist.", "not_found");
  }

  /** Resolves to `{ status, body }`, or to null for a network failure. */
  async function handleRequest({ method, url, headers, body }) {
    const { pathname, searchParams } = new URL(url);
    const request = {
      method,
      path: pathname,
      query: Object.fromEntries(searchParams),
      headers,
      body,
    };
    requests.push(request);
    await delay;
    if (failure === "network") return null;
    const response = failure === null ? findResponse(request) : buildErrorReply(failure);
    const result = typeof response === "function" ? await response(request) : response;
    if (result instanceof ErrorReply) return result;
    validateResponse(request, result);
    return { status: result == null ? 204 : 200, body: result };
  }

  setResponse("GET /teams", ({ query }) => buildTeamDirectory(query.sport));
  setResponse("GET /games", ({ query }) => ({
    games: games.filter((game) => game.sport === query.sport && game.date === query.date),
  }));
  setResponse("GET /games/dates", ({ query }) => ({
    dates: [
      ...new Set(games.filter((game) => game.sport === query.sport).map((game) => game.date)),
    ].sort(),
  }));

  return {
    requests,
    handleRequest,
    setResponse,
    setGames(nextGames) {
      games = nextGames;
    },
    /** Fails every request with a status such as 401 or 503, or with "network"; null recovers. */
    setFailure(nextFailure) {
      failure = nextFailure;
    },
    /** Delays every response until the returned function is called. */
    delayResponses() {
      let releaseResponses;
      delay = new Promise((resolve) => (releaseResponses = resolve));
      return releaseResponses;
    },
  };
}
