import { storeBrowserSession } from "./accounts";
import { expect, test } from "./fixtures";

test("an admin pastes a poll, corrects a line and publishes it", async ({ page, server }) => {
  await storeBrowserSession(page, server, "admin@example.com", { role: "admin" });
  await page.goto("admin/poll");
  const textInput = page.getByRole("textbox", { name: "Ranked teams" });
  await page.getByRole("textbox", { name: "Poll name" }).fill("Writers' Top 25");

  await textInput.fill("RANK\tTEAM\tRECORD\n1\tLSU (12)\t10-0\n2\tTenessee\t9-1");
  await expect(page.getByText('No baseball team is called "Tenessee".')).toBeVisible();
  await textInput.fill("RANK\tTEAM\tRECORD\n1\tLSU (12)\t10-0\n2\tTennessee\t9-1");
  await expect(page.getByText("2 of 25 teams")).toBeVisible();

  await page.getByRole("button", { name: "Publish poll" }).click();
  await expect(textInput).toBeEmpty();
  await page.goto("rankings");
  await expect(page.getByText("Writers' Top 25")).toBeVisible();
  await expect(page.getByText("Tennessee", { exact: true })).toBeVisible();
});
