import { expect, test } from "./fixtures";

test("a tab from before a deploy reloads to open a screen whose bundle is gone", async ({
  page,
}) => {
  await page.route("**/deferredBundle-*.js", (route) => route.fulfill({ status: 404 }));
  await page.goto("");
  await expect(page.getByText("No games scheduled")).toBeVisible();
  // The previous build's scripts had other names.
  await page.evaluate(() =>
    document.body.querySelector("script[src]").setAttribute("src", "/previous.js"),
  );
  await page.route("**/app/standings", async (route) => {
    await page.unroute("**/deferredBundle-*.js");
    await route.continue();
  });

  await page.getByRole("tab", { name: "Standings" }).click();

  await expect(page.getByRole("heading", { name: "Standings", exact: true })).toBeVisible();
});
