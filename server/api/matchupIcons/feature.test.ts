import sharp from "sharp";
import { afterAll, beforeAll, expect, test } from "vitest";

import { startTestServer } from "../../../test/support/testServer";

const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];

let server;

async function storeLogo(slug, background) {
  const { database } = server.context;
  const png = await sharp({ create: { width: 8, height: 8, channels: 4, background } })
    .png()
    .toBuffer();
  await database.insertInto("logos").values({ sourceSlug: slug, png, smallPng: png }).execute();
  await database
    .updateTable("teams")
    .set({ logoUrl: `/logos/${slug}.png` })
    .where("id", "=", `baseball-${slug}`)
    .execute();
}

beforeAll(async () => {
  server = await startTestServer();
  await storeLogo("lsu", "red");
  await storeLogo("texas", "blue");
});

afterAll(() => server.stop());

async function fetchIcon(away, home) {
  const response = await fetch(`${server.url}/matchups/baseball-${away}/baseball-${home}.png`);
  return Buffer.from(await response.arrayBuffer());
}

async function readPixel(icon, left, top) {
  return [...(await sharp(icon).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}

test("draws the away logo at the top left and the home logo at the bottom right", async () => {
  const icon = await fetchIcon("lsu", "texas");
  expect(await readPixel(icon, 56, 56)).toEqual(RED);
  expect(await readPixel(icon, 136, 136)).toEqual(BLUE);
});

test("draws teams that have no logo", async () => {
  const metadata = await sharp(await fetchIcon("rice", "uc-davis")).metadata();
  expect(metadata).toMatchObject({ format: "png", width: 192, height: 192, hasAlpha: true });
});

test("responds with 404 for an unknown team", async () => {
  const response = await server.request("GET", "/matchups/baseball-lsu/baseball-nowhere.png");
  expect(response.status).toBe(404);
});
