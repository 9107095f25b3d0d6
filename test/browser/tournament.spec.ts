import { seedTournament } from "../support/sampleTournament";
import { storeBrowserSession } from "./accounts";
import { expect, test } from "./fixtures";

for (const [roundName, dayOffset] of [
  ["Regionals", 1],
  ["Supers", 8],
  ["World Series", 16],
]) {
  test(`Acceptance check 10 in the ${roundName}: a node opens Game on the Box tab`, async ({
    page,
    server,
  }) => {
    await seedTournament(server, dayOffset);
    await page.goto("bracket");
    await expect(page.getByRole("tab", { name: roundName, selected: true })).toBeVisible();
    if (roundName !== "World Series")
      await page
        .getByRole("link", { name: /Live · / })
        .first()
        .click();

    const liveNode = page
      .getByRole("link", { name: /^Game \d+,/ })
      .filter({ hasText: /(Top|Mid|Bot|End) \d/ });
    await expect(liveNode).toBeInViewport({ ratio: 0.99 });
    await liveNode.click();

    await expect(page).toHaveURL(/games\/\d+\?tab=box/);
    await expect(page.getByRole("tab", { name: "Box", selected: true })).toBeVisible();
  });
}

test("an admin renames a regional", async ({ page, server }) => {
  await seedTournament(server, 0);
  await storeBrowserSession(page, server, "admin@example.com", { role: "admin" });
  await page.goto("admin/bracket");
  await page.getByRole("button", { name: /^Season/ }).click();
  await page.getByRole("radio", { name: "2025" }).click();
  await page.getByRole("tab", { name: "Regionals" }).click();
  await page.getByRole("link", { name: /Baton Rouge Regional/ }).click();
  await page.getByLabel("City").fill("Metairie");
  await page.getByRole("button", { name: "Save the site" }).click();
  await expect(page.getByRole("link", { name: /Metairie Regional/ })).toBeVisible();
});
