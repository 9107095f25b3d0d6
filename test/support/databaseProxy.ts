import { once } from "node:events";
import { connect, createServer } from "node:net";

import pg from "pg";

/** A TCP proxy in front of the database at `databaseUrl`, which a test can freeze or stop. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let state = "running";

  function forwardData(source, destination) {
    sockets.add(source);
    source.on("data", (chunk) => destination.write(chunk));
    source.on("error", () => destination.destroy());
    source.on("close", () => {
      sockets.delete(source);
      destination.destroy();
    });
    if (state === "frozen") source.pause();
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (state === "stopped") return client.destroy();
    const upstream = connect({ ...target, noDelay: true });
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  /** `nextState` is "running", "frozen" or "stopped". */
  function setState(nextState) {
    state = nextState;
    for (const socket of sockets) {
      if (state === "stopped") socket.destroy();
      else if (state === "frozen") socket.pause();
      else socket.resume();
    }
  }

  const url = new URL(`postgres://127.0.0.1:${server.address().port}/${database}`);
  Object.assign(url, { username: user, password: password ?? "" });
  return {
    url: url.href,
    setState,
    close() {
      setState("stopped");
      server.close();
    },
  };
}
