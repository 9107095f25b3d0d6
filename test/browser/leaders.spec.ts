import { postFinals } from "../support/results";
import { expect, test } from "./fixtures";

const buildBatter = (side, name, HR) => ({ side, type: "bat", name, stats: { AB: 4, H: HR, HR } });

test.beforeEach(({ server }) =>
  postFinals(server, {
    box: [buildBatter("home", "Sam Doe", 1), buildBatter("away", "Al Roe", 2)],
  }),
);

test("a leader's rank opens the full table, whose filters survive a reload", async ({ page }) => {
  await page.goto("leaders");
  await page.getByRole("group", { name: "Home runs" }).getByText("Sam Doe").click();
  await page.getByRole("link", { name: /^Home runs 2nd nationally · 1st in the SEC/ }).click();
  await page.getByRole("button", { name: "Teams" }).click();
  await expect(page).toHaveURL(/subject=teams/);
  await page.reload();
  await expect(page.getByRole("link", { name: /^1 UC Davis/ })).toBeVisible();
});

test("a table that is wider than the screen shows that it scrolls", async ({ page }) => {
  await page.goto("leaders/table?stat=batting.HR");
  await expect(page.getByTestId("scroll-hint")).toBeVisible();
  await page.getByText("SLG", { exact: true }).scrollIntoViewIfNeeded();
  await expect(page.getByTestId("scroll-hint")).toBeHidden();
});
