import { exec } from "node:child_process";
import { readdir, readFile, rm } from "node:fs/promises";
import { join, resolve } from "node:path";
import { promisify } from "node:util";

import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { SAMPLE_EMAILS } from "../../dev/server/sample/accounts";

const ROOT_DIRECTORY = resolve(import.meta.dirname, "../..");
const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, "dist");
const SECRET = "canary-secret-that-no-bundle-may-hold";
const SECRET_SETTINGS = ["DATABASE_URL", "SMTP_URL", "CODE_SECRET", "NCAA_API_KEY", "APNS_KEY"];
/** Matches a source map path under dev/ or test/, or in a library that only they use. */
const STAND_IN_SOURCE =
  /^[./]*(dev|test)\/|node_modules\/(@chalkline\/(dev|test)|@faker-js|smtp-server)\//;

// Exporting the phone bundles also catches imports that only the web accepts.
beforeAll(async () => {
  const secrets = Object.fromEntries(SECRET_SETTINGS.map((name) => [name, SECRET]));
  const env = {
    ...process.env,
    ...secrets,
    NODE_ENV: "production",
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
  };
  const runCommand = (command) => promisify(exec)(command, { cwd: ROOT_DIRECTORY, env });
  await runCommand(`npm run build --workspace server -- --outdir=../dist/server`);
  // Every Metro worker loads and optimizes Babel anew, so two do less work than one a core.
  const exportApp = (options) =>
    runCommand(
      `npm exec --workspace mobile -- expo export --source-maps --max-workers 2 ${options}`,
    );
  await exportApp("--platform web --output-dir ../dist/web");
  // A phone build gives Hermes unminified code too.
  await exportApp(
    "--platform ios --platform android --no-bytecode --no-minify --output-dir ../dist/phone",
  );
}, 1_200_000);

afterAll(() => rm(OUTPUT_DIRECTORY, { recursive: true }));

async function readFiles(directory, extension) {
  const names = (await readdir(join(OUTPUT_DIRECTORY, directory))).filter((name) =>
    name.endsWith(extension),
  );
  return Promise.all(
    names.map((name) => readFile(join(OUTPUT_DIRECTORY, directory, name), "utf8")),
  );
}

describe.each([
  ["server", "server"],
  ["web", "web/_expo/static/js/web"],
  ["iOS", "phone/_expo/static/js/ios"],
  ["Android", "phone/_expo/static/js/android"],
])("the %s bundle", (_name, directory) => {
  test("is built from no file of dev/ or test/", async () => {
    const sources = (await readFiles(directory, ".map")).flatMap((map) => JSON.parse(map).sources);
    expect(sources).toContainEqual(expect.stringMatching(/^[./]*core\/games\/sports\.ts$/));
    expect(sources.filter((source) => STAND_IN_SOURCE.test(source))).toEqual([]);
  });

  test("holds no sample account and no secret of the build's environment", async () => {
    const code = (await readFiles(directory, ".js")).join("\n");
    expect(code.includes("Chalkline")).toBe(true);
    expect([SECRET, ...Object.values(SAMPLE_EMAILS)].filter((text) => code.includes(text))).toEqual(
      [],
    );
  });
});
