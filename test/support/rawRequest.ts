import { once } from "node:events";
import { get } from "node:http";
import { text } from "node:stream/consumers";

/** Sends a GET to `server` with `headers`, which unlike with `fetch` may include Host. */
export async function sendRawGet(server, path, headers) {
  const [response] = await once(get(`${server.url}${path}`, { headers }), "response");
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
}
