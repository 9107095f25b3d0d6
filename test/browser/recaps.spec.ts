import { postGames } from "../support/games";
import { buildFinalSnapshot, postFinal } from "../support/recaps";
import { storeBrowserSession } from "./accounts";
import { expect, test } from "./fixtures";

test("the Recap tab tells the story, and a standout's card opens the player", async ({
  page,
  server,
}) => {
  const { gameId, title } = await postFinal(server);
  await page.goto(`games/${gameId}`);
  await page.getByRole("tab", { name: "Recap" }).click();
  await expect(page.getByRole("heading", { name: title })).toBeVisible();
  await page.getByRole("link", { name: /Top hitter Al Roe/i }).click();
  await expect(page).toHaveURL(/\/players\//);
});

test("an admin's edit shows on the Recap tab, with its markup as text", async ({
  page,
  server,
}) => {
  const body = "<img src=x onerror=alert(1)> **Roe** did it all.";
  const { gameId } = await postFinal(server);
  await storeBrowserSession(page, server, "editor@example.com", { role: "admin" });
  await page.goto(`games/${gameId}?tab=recap`);
  await page.getByRole("link", { name: "Edit recap" }).click();
  await page.getByRole("textbox", { name: "Story" }).fill(body);
  await page.getByRole("button", { name: "Save recap" }).click();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("article")).toContainText(body);
});

test("an admin finds a flagged recap and returns it to the automatic one", async ({
  page,
  server,
}) => {
  const { gameId } = await postFinal(server);
  const { token } = await storeBrowserSession(page, server, "editor@example.com", {
    role: "admin",
  });
  const path = `/admin/recaps/${gameId}`;
  await server.request("PUT", path, {
    token,
    body: { title: "Texas wins 3-1", body: "Roe did it.", version: 1 },
  });
  await postGames(server, [buildFinalSnapshot({ homeRuns: 4 })]);
  await expect
    .poll(() => server.getJson(path, { token }))
    .toMatchObject({ recap: { needsReview: true } });

  await page.goto("admin");
  await page.getByRole("link", { name: /^Recaps/ }).click();
  await page.getByRole("link", { name: /Texas wins 3-1.*Needs review/ }).click();
  await page.getByRole("button", { name: "Use the automatic recap" }).click();
  await page.getByRole("button", { name: "Replace" }).click();
  await expect(page.getByRole("textbox", { name: "Headline" })).toHaveValue(/4-1/);
});
