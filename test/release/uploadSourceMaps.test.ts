import { execFile } from "node:child_process";
import { once } from "node:events";
import { cp, mkdir, mkdtemp, rm, symlink, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { dirname, join, resolve } from "node:path";
import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";

import { afterAll, beforeAll, expect, test } from "vitest";

import { version } from "../../mobile/package.json";

const MOBILE_DIRECTORY = resolve(import.meta.dirname, "../../mobile");
const API_KEY = "a".repeat(32);
const SOURCE_MAP = JSON.stringify({ version: 3, sources: [], names: [], mappings: "AAAA" });
/** The paths are those of React Native's Gradle plugin and Xcode script. */
const BUILD_OUTPUTS = {
  "android/app/build/generated/assets/react/release/index.android.bundle": "android bundle",
  "android/app/build/generated/sourcemaps/react/release/index.android.bundle.map": SOURCE_MAP,
  "Chalkline.app/main.jsbundle": "ios bundle",
  "ios/main.jsbundle.map": SOURCE_MAP,
};

let projectDirectory, lastUpload;

const uploadServer = createServer(async (request, response) => {
  const form = await new Response(await buffer(request), { headers: request.headers }).formData();
  lastUpload = Object.fromEntries(form);
  response.writeHead(lastUpload.apiKey === API_KEY ? 200 : 401).end();
});

beforeAll(async () => {
  await once(uploadServer.listen(0, "127.0.0.1"), "listening");
  projectDirectory = await mkdtemp(join(tmpdir(), "chalkline-source-maps-"));
  await symlink(join(MOBILE_DIRECTORY, "../node_modules"), join(projectDirectory, "node_modules"));
  for (const name of ["config", "package.json"]) {
    await cp(join(MOBILE_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  }
  for (const [path, content] of Object.entries(BUILD_OUTPUTS)) {
    await mkdir(dirname(join(projectDirectory, path)), { recursive: true });
    await writeFile(join(projectDirectory, path), content);
  }
});

afterAll(async () => {
  uploadServer.close();
  await rm(projectDirectory, { recursive: true });
});

function runUpload(commandArguments, overrides = {}) {
  const env = {
    EXPO_PUBLIC_BUGSNAG_API_KEY: API_KEY,
    BUILD_NUMBER: "42",
    ...overrides,
    BUGSNAG_UPLOAD_URL: `http://127.0.0.1:${uploadServer.address().port}`,
  };
  const nodeArguments = ["config/uploadSourceMaps.js", ...commandArguments];
  return promisify(execFile)(process.execPath, nodeArguments, { cwd: projectDirectory, env });
}

test.each([
  ["android", [], "appVersionCode"],
  ["ios", ["Chalkline.app"], "appBundleVersion"],
])("uploads the %s map under its version and build number", async (platform, paths, field) => {
  await runUpload([platform, ...paths]);
  expect(lastUpload).toMatchObject({ platform, appVersion: version, [field]: "42" });
  expect(await lastUpload.bundle.text()).toBe(`${platform} bundle`);
  expect(JSON.parse(await lastUpload.sourceMap.text()).mappings).toBe("AAAA");
});

test("fails when Bugsnag rejects the key", async () => {
  const upload = runUpload(["android"], { EXPO_PUBLIC_BUGSNAG_API_KEY: "wrong" });
  await expect(upload).rejects.toThrow("401");
});

test.each(["", "0", "1.5", "2100000001"])("rejects BUILD_NUMBER=%j", async (value) => {
  await expect(runUpload(["android"], { BUILD_NUMBER: value })).rejects.toThrow(
    "BUILD_NUMBER must",
  );
});

test("prints its usage when the iOS app's path is missing", async () => {
  await expect(runUpload(["ios"])).rejects.toThrow("Usage:");
});
