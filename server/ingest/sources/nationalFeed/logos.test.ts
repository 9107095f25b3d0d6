import sharp from "sharp";
import { expect } from "vitest";

import { test, TODAY } from "../../../../test/support/nationalFeed";

const LOGO_PATH = "/logo/kansas.svg";
const WIDE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 20"><rect width="40" height="20"/></svg>`;

async function getLogoUrl(server, sport) {
  const { teams } = await server.getJson(`/teams?sport=${sport}`);
  return teams.find((team) => team.id === `${sport}-kansas`).logoUrl;
}

test.for([
  ["", 256],
  ["?size=small", 72],
])(
  "serves an SVG logo as a square PNG for the query %j",
  async ([query, size], { source, feed }) => {
    feed.setScoreboard([{}]);
    source.setReply(LOGO_PATH, WIDE_SVG);
    const server = await feed.startServer();
    await feed.poll(() => getLogoUrl(server, "softball")).toBe("/logos/kansas.png");

    const response = await fetch(`${server.url}/logos/kansas.png${query}`);
    const image = await sharp(await response.arrayBuffer()).metadata();
    expect(image).toMatchObject({ format: "png", width: size, height: size, hasAlpha: true });
  },
);

test("downloads a school's logo once for both sports", async ({ source, feed }) => {
  feed.setScoreboard([{}]);
  source.setReply(LOGO_PATH, WIDE_SVG);
  const server = await feed.startServer();
  await feed.poll(() => getLogoUrl(server, "softball")).not.toBeNull();

  feed.setScoreboard([{ id: "7000002" }], TODAY, "baseball");
  await feed.poll(() => getLogoUrl(server, "baseball"), 60_000).toBe("/logos/kansas.png");
  expect(source.countRequests(LOGO_PATH)).toBe(1);
});

test("stores no logo from a reply that is not an image", async ({ source, feed }) => {
  feed.setScoreboard([{}]);
  source.setReply(LOGO_PATH, "<html>Access denied</html>");
  const server = await feed.startServer();

  await feed.poll(async () => (await feed.getHealth()).lastError).toMatch("logo of kansas");
  expect((await server.request("GET", "/logos/kansas.png")).status).toBe(404);
});
