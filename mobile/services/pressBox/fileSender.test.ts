import { FileSender, INITIAL_STATUS, WRITE_TIMEOUT_MS } from "./fileSender";
import { NETWORK_ERROR } from "../../utils/apiError";

const buildFile = (text, encoding) => Buffer.from(`<bsgame>${text}</bsgame>`, encoding);

function createHarness() {
  const file = { name: "game.xml", readBytes: jest.fn() };
  const harness = {
    status: INITIAL_STATUS,
    sendBytes: jest.fn().mockResolvedValue({ outcome: "applied", reason: null, summary: null }),
    listSentFiles: () => harness.sendBytes.mock.calls.map(([bytes]) => Buffer.from(bytes)),
    /** Checks the file after `delayMs`, when reading it gives `contents` or fails with it. */
    checkFile(contents, delayMs = 1000) {
      jest.setSystemTime(Date.now() + delayMs);
      if (contents instanceof Error) file.readBytes.mockRejectedValue(contents);
      else file.readBytes.mockResolvedValue(Uint8Array.from(contents).buffer);
      return sender.checkFile();
    },
  };
  const sender = new FileSender(file, harness.sendBytes, (status) => (harness.status = status));
  return harness;
}

test("sends each version of the file once", async () => {
  const harness = createHarness();
  for (const text of ["1", "1", "2"]) await harness.checkFile(buildFile(text));
  expect(harness.listSentFiles()).toEqual([buildFile("1"), buildFile("2")]);
});

test("sends a file in UTF-16", async () => {
  const harness = createHarness();
  await harness.checkFile(buildFile("1", "utf16le"));
  expect(harness.listSentFiles()).toEqual([buildFile("1", "utf16le")]);
});

test("sends nothing while an earlier version is on its way", async () => {
  const harness = createHarness();
  await Promise.all([harness.checkFile(buildFile("1")), harness.checkFile(buildFile("2"))]);
  expect(harness.listSentFiles()).toEqual([buildFile("1")]);
});

test("does not send a half-written file", async () => {
  const harness = createHarness();
  await harness.checkFile(Buffer.from("<bsgame><team"));
  expect(harness.listSentFiles()).toEqual([]);
});

describe.each([
  ["half-written", Buffer.from("<bsgame><team")],
  ["missing", new Error("The file has been moved or deleted.")],
  ["malformed", buildFile("<team")],
])("a %s file", (_case, contents) => {
  async function getProblemAfter(durationMs) {
    const harness = createHarness();
    harness.sendBytes.mockRejectedValue({ status: 400, code: "invalid_file", message: "Bad XML." });
    await harness.checkFile(contents);
    await harness.checkFile(contents, durationMs);
    return harness.status.problem;
  }

  test("is no problem at first", async () => {
    expect(await getProblemAfter(1000)).toBeNull();
  });

  test("is a problem once it lasts", async () => {
    expect(await getProblemAfter(WRITE_TIMEOUT_MS)).toMatchObject({ kind: "file" });
  });
});

test.each([
  ["an outage", NETWORK_ERROR],
  ["a 503", { status: 503, code: "overloaded", message: "Busy." }],
])("sends an unchanged file again after %s", async (_case, error) => {
  const harness = createHarness();
  harness.sendBytes.mockRejectedValueOnce(error);
  await harness.checkFile(buildFile("1"));
  await harness.checkFile(buildFile("1"), 5000);
  expect(harness.status).toMatchObject({ problem: null, lastReport: { outcome: "applied" } });
});
