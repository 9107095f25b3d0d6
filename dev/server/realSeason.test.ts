import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { afterAll, expect, it } from "vitest";

import { findRealSeason } from "./realSeason";

const root = mkdtempSync(join(tmpdir(), "chalkline-"));
const seasonDirectory = join(root, "season-2025");
const softballDirectory = join(seasonDirectory, "softball");
mkdirSync(softballDirectory, { recursive: true });
afterAll(() => rmSync(root, { recursive: true }));

it.each([
  ["a season's directory", seasonDirectory],
  ["one sport's directory", softballDirectory],
])("finds the sport and year of %s", (_name, directory) => {
  expect(findRealSeason(directory)).toEqual({
    season: 2025,
    directories: [{ sport: "softball", path: softballDirectory }],
  });
});

it("rejects a directory without a sport", () => {
  expect(() => findRealSeason(root)).toThrow("has no baseball or softball directory");
});
