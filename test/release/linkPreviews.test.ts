import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import sharp from "sharp";
import { expect, onTestFinished, test } from "vitest";

import { buildSnapshot, postGames } from "../support/games";
import { startProductionServer } from "../support/productionServer";

const TEAM_NAME_REGION = { left: 240, top: 140, width: 400, height: 140 };

test("the built server draws text on a machine without fonts", async () => {
  const directory = await mkdtemp(join(tmpdir(), "chalkline-fonts-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const FONTCONFIG_FILE = join(directory, "fonts.conf");
  await writeFile(FONTCONFIG_FILE, "<fontconfig/>");
  const server = await startProductionServer({ settings: { FONTCONFIG_FILE } });
  onTestFinished(() => server.stop());
  const [{ gameId }] = await postGames(server, [buildSnapshot()]);

  const response = await fetch(`${server.url}/link-previews/games/${gameId}.jpg`);

  const region = sharp(await response.arrayBuffer()).extract(TEAM_NAME_REGION);
  const pixels = await region.greyscale().raw().toBuffer();
  expect(pixels.filter((brightness) => brightness > 230).length).toBeGreaterThan(2000);
});
