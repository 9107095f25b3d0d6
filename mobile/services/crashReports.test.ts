import { AxiosError } from "axios";

// Bugsnag's own notifier runs here. Only the device's modules and `fetch` are replaced.
jest.mock("expo-secure-store", () => ({ getItem: () => null, setItem: jest.fn() }));

const API_KEY = "0123456789abcdef0123456789abcdef";
const REPORT_URL = "http://127.0.0.1:0";
const TOKEN = "ab".repeat(32);

let crashReports;

beforeEach(() => {
  jest.resetModules();
  crashReports = jest.requireActual("./crashReports");
  // Loading Expo installs its own `fetch`, so the replacement comes second.
  jest.requireActual("expo");
  globalThis.fetch = jest.fn().mockResolvedValue({ ok: true, text: () => "" });
});

async function startReports(apiKey) {
  crashReports.startCrashReports(apiKey, REPORT_URL);
  await jest.advanceTimersByTimeAsync(100);
}

async function readSentEvents() {
  await jest.advanceTimersByTimeAsync(100);
  return fetch.mock.calls.flatMap(([, request]) => JSON.parse(request.body).events);
}

function buildFailedCall() {
  const config = {
    method: "post",
    url: "/feedback?draft=private",
    data: '{"text":"private"}',
    headers: { Authorization: "Bearer private" },
  };
  return new AxiosError("Status 503", AxiosError.ERR_BAD_RESPONSE, config, null, { status: 503 });
}

test("without a key, nothing is sent", async () => {
  await startReports(undefined);
  crashReports.reportError(new Error("Dropped"));
  expect(await readSentEvents()).toEqual([]);
});

test("a report's message loses addresses, codes, tokens and user ids", async () => {
  await startReports(API_KEY);
  const message = `fan@example.com 042917 ${TOKEN} 3f2b8c1e-7a40-4c5d-9e21-0b6f5a9d8c77`;
  crashReports.reportCrash(new Error(message), "in GameCard");
  const [event] = await readSentEvents();
  expect(event.exceptions[0].message).toBe("[email] [code] [token] [id]");
  expect(JSON.stringify(event)).not.toMatch(/fan@|042917|abab|3f2b8c1e/);
});

test("a report identifies neither the user nor the device", async () => {
  await startReports(API_KEY);
  crashReports.reportError(new Error("Anonymous"));
  const [{ user, device }] = await readSentEvents();
  expect([user, device.id]).toEqual([{ id: "[REDACTED]" }, undefined]);
});

test("a failed call is reported without its query, headers or body", async () => {
  await startReports(API_KEY);
  crashReports.reportFailedCall(buildFailedCall());
  const [event] = await readSentEvents();
  expect(event.exceptions[0].message).toBe("POST /feedback failed: 503");
  expect(JSON.stringify(event)).not.toMatch(/[ "=]private/);
});

test("a repeated failure is reported once", async () => {
  await startReports(API_KEY);
  crashReports.reportFailedCall(buildFailedCall());
  crashReports.reportFailedCall(buildFailedCall());
  expect(await readSentEvents()).toHaveLength(1);
});

test("an unreachable Bugsnag causes no error and no output", async () => {
  fetch.mockRejectedValue(new Error("Network request failed"));
  await startReports(API_KEY);
  const consoleSpies = ["warn", "error"].map((method) => jest.spyOn(console, method));
  crashReports.reportError(new Error("Lost"));
  expect(await readSentEvents()).not.toEqual([]);
  expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
