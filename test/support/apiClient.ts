import { generateToken, hashToken } from "../../server/platform/http/bearerTokens";

/** Request helpers for the server at `url`, whose database `context` is connected to. */
export function createApiClient(url, context) {
  /** Sends `body` as JSON unless it is a string or a Buffer. Resolves to status, headers and body. */
  async function request(method, path, { token, body, headers } = {}) {
    const isJson = body !== undefined && typeof body !== "string" && !Buffer.isBuffer(body);
    const response = await fetch(`${url}${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    const hasJson = text && response.headers.get("content-type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? JSON.parse(text) : text,
    };
  }

  /** Resolves to the body of a GET, and throws unless its status is 200. */
  async function getJson(path, options) {
    const { status, body } = await request("GET", path, options);
    if (status !== 200) throw new Error(`GET ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  /** Stores a user and a session directly, for tests that are not about signing in. */
  async function createSession(email, role = "fan") {
    const user = await context.database
      .insertInto("users")
      .values({ email, role })
      .onConflict((conflict) => conflict.column("email").doUpdateSet({ role }))
      .returningAll()
      .executeTakeFirstOrThrow();
    const token = generateToken();
    await context.database
      .insertInto("sessions")
      .values({
        tokenHash: hashToken(token),
        userId: user.id,
        lastUsedAt: context.clock.now().toISOString(),
      })
      .execute();
    return { token, user };
  }

  return { request, getJson, createSession };
}
