import { once } from "node:events";
import { connect } from "node:net";

import { expect, onTestFinished, test } from "vitest";

import { MAX_SYNC_WAIT_SECONDS } from "@chalkline/core/accounts/accountRules";

import { createHttpServer } from "./httpServer";

function createRoutingServer() {
  return createHttpServer([], (_request, response) => response.end("routed"));
}

async function openConnection(server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  const socket = connect(server.address().port, "127.0.0.1").setEncoding("utf8");
  onTestFinished(() => {
    socket.destroy();
    server.close();
  });
  return socket;
}

async function sendRequest(socket) {
  socket.write("GET / HTTP/1.1\r\nHost: localhost\r\n\r\n");
  const [response] = await once(socket, "data");
  return response;
}

test("a connection stays open for a second request", async () => {
  const socket = await openConnection(createRoutingServer());
  await sendRequest(socket);
  expect(await sendRequest(socket)).toMatch(/routed$/);
});

test("a connection is closed after the inactivity timeout", async () => {
  const socket = await openConnection(createRoutingServer().setTimeout(200));
  await sendRequest(socket);
  await expect.poll(() => socket.closed).toBe(true);
});

test("the inactivity timeout exceeds the longest long poll", () => {
  expect(createRoutingServer().timeout).toBeGreaterThan(MAX_SYNC_WAIT_SECONDS * 1000);
});
