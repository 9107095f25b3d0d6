import { range } from "es-toolkit";
import { afterEach, expect, vi } from "vitest";

import { test } from "../../../../test/support/nationalFeed";
import { NcaaApiClient } from "./client";

function createClient({ url }, overrides) {
  const signal = new AbortController().signal;
  return new NcaaApiClient({
    url,
    requestsPerSecond: 100,
    timeoutMs: 30_000,
    signal,
    ...overrides,
  });
}

afterEach(() => vi.useRealTimers());

test("sends the key in the x-ncaa-key header", async ({ source }) => {
  source.setReply("/data", {});
  await createClient(source, { key: "secret" }).getJson("/data");
  expect(source.requests[0].headers["x-ncaa-key"]).toBe("secret");
});

test("holds requests beyond the rate until the next second", async ({ source }) => {
  source.setReply("/data", {});
  vi.useFakeTimers({ toFake: ["Date", "performance", "setTimeout", "setInterval"] });
  const client = createClient(source, { requestsPerSecond: 2 });
  const replies = range(5).map(() => client.getJson("/data"));

  await Promise.all(replies.slice(0, 2));
  expect(source.requests).toHaveLength(2);
  await vi.advanceTimersByTimeAsync(1000);
  await Promise.all(replies.slice(2, 4));
  expect(source.requests).toHaveLength(4);
});

test("fails with the status of an error reply", async ({ source }) => {
  source.setReply("/data", "Error fetching data", 502);
  await expect(createClient(source).getJson("/data")).rejects.toMatchObject({
    status: 502,
    message: expect.stringContaining("502"),
  });
});

test("fails when a reply is not JSON", async ({ source }) => {
  source.setReply("/data", "<html>");
  await expect(createClient(source).getJson("/data")).rejects.toThrow(/JSON/);
});

test("fails when a reply does not end within the timeout", async ({ source }) => {
  source.setReply("/data", (response) => response.write("["));
  await expect(createClient(source, { timeoutMs: 50 }).getJson("/data")).rejects.toThrow(
    "No reply within 50 ms",
  );
});

test("fails when a reply is over the size limit", async ({ source }) => {
  source.setReply("/data", ["x".repeat(5 * 1024 * 1024)]);
  await expect(createClient(source).getJson("/data")).rejects.toThrow(/exceeded/);
});

test("follows no redirect", async ({ source }) => {
  source.setReply("/data", (response) => response.writeHead(302, { location: "/other" }).end());
  await expect(createClient(source).getJson("/data")).rejects.toMatchObject({ status: 302 });
  expect(source.countRequests("/other")).toBe(0);
});
