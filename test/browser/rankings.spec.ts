import { runTransaction } from "../../server/platform/database/transaction";
import { storePoll } from "../../server/ingest/polls/storePoll";
import { buildSnapshot, postGames } from "../support/games";
import { expect, swipeTouch, test } from "./fixtures";

test.use({ hasTouch: true });

test.beforeEach(async ({ server, page }) => {
  await postGames(server, [
    buildSnapshot({ home: "texas", away: "lsu", status: "final", homeRuns: 5, awayRuns: 2 }),
  ]);
  const ranks = ["lsu", "texas", "duke"].map((slug, index) => ({
    teamId: `baseball-${slug}`,
    rank: index + 1,
  }));
  await runTransaction(server.context, (transaction) =>
    storePoll(transaction, { sport: "baseball", name: "Media Top 25", date: "2025-03-03", ranks }),
  );
  await server.context.runPendingJobs();
  await page.goto("rankings");
  await expect(page.getByRole("heading", { name: "Media Top 25" })).toBeVisible();
});

const getPowerIndexLeader = (page) =>
  page.getByRole("link", { name: "Number 1, Texas, 1-0, rating 1512.9" });

test("Acceptance check 9: swiping left shows the Power Index with ratings", async ({ page }) => {
  const row = await page.getByRole("link", { name: "Number 2, Texas" }).boundingBox();
  const y = row.y + row.height / 2;

  await swipeTouch(page, { x: 350, y }, { x: 40, y });

  await expect(page.getByRole("tab", { name: "Power Index", selected: true })).toBeVisible();
  await expect(getPowerIndexLeader(page).getByText("1512.9")).toBeInViewport({ ratio: 1 });
});

test("swiping right returns to the poll without leaving the page", async ({ page }) => {
  await page.getByRole("tab", { name: "Power Index" }).tap();
  await expect(getPowerIndexLeader(page).getByText("1512.9")).toBeInViewport({ ratio: 1 });
  const row = await getPowerIndexLeader(page).boundingBox();
  const y = row.y + row.height / 2;

  await swipeTouch(page, { x: 40, y }, { x: 350, y });

  await expect(page.getByRole("heading", { name: "Media Top 25" })).toBeInViewport({ ratio: 1 });
  await page.getByRole("link", { name: "Number 1, LSU" }).tap();
  await expect(page).toHaveURL(/\/teams\/baseball-lsu\?season=2025$/);
});

test("the Power Index tab opens on a tap and survives a reload", async ({ page }) => {
  await page.getByRole("tab", { name: "Power Index" }).tap();
  await expect(page).toHaveURL(/system=power/);
  await page.reload();
  await expect(getPowerIndexLeader(page)).toBeInViewport();
});

test("a row opens its team", async ({ page }) => {
  await page.getByRole("link", { name: "Number 1, LSU" }).tap();
  await expect(page).toHaveURL(/\/teams\/baseball-lsu\?season=2025$/);
});

test("each sport has its own poll", async ({ page }) => {
  await page.getByRole("tab", { name: "Softball" }).tap();
  await expect(page.getByRole("heading", { name: "No poll yet" })).toBeVisible();
});
