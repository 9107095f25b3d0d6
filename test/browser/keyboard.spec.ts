import { getCodeInput, storeBrowserSession } from "./accounts";
import { expect } from "./fixtures";
import { test } from "./sampleWorld";

const MAX_TAB_PRESSES = 150;

const getButton = (page, name) => page.getByRole("button", { name }).first();
const getLink = (page, name) => page.getByRole("link", { name }).first();
const isFocused = (locator) => locator.evaluate((element) => element === document.activeElement);

/** Presses `key` until `control` has the focus, checks that the focus shows, and presses Enter. */
async function activateByKeyboard(page, control, key = "Tab") {
  for (let count = 0; count < MAX_TAB_PRESSES && !(await isFocused(control)); count++) {
    await page.keyboard.press(key);
  }
  await expect(control).toBeFocused();
  await expect(control).not.toHaveCSS("outline-style", "none");
  await page.keyboard.press("Enter");
}

test("a guest signs in by keyboard alone", async ({ page, server }) => {
  const email = "keyboard@example.com";
  await page.goto("");
  await activateByKeyboard(page, getLink(page, "Sign in"));
  await expect(page.getByRole("textbox", { name: "Email" })).toBeFocused();
  await page.keyboard.type(`${email}\n`);
  await expect(getCodeInput(page)).toBeFocused();
  await page.keyboard.type(server.smtp.readLatestCode(email));
  await expect(getLink(page, "Your account")).toBeVisible();
});

test("a fan opens a game's plays and goes back by keyboard alone", async ({ page }) => {
  await page.goto("");
  await activateByKeyboard(page, getLink(page.getByTestId("game-card")));
  await activateByKeyboard(page, page.getByRole("tab", { name: "Plays" }));
  await expect(page.getByRole("tab", { name: "Plays", selected: true })).toBeVisible();
  await activateByKeyboard(page, getButton(page, "Back"), "Shift+Tab");
  await expect(getButton(page, "Top 25")).toBeVisible();
});

test("Tab never reaches a covered screen", async ({ page }) => {
  await page.goto("more");
  await activateByKeyboard(page, getLink(page, "Settings"));
  await activateByKeyboard(page, getLink(page, "Your data"));
  await expect(page.getByText("Crash reports")).toBeVisible();

  const focusedButtonLabels = new Set();
  for (let count = 0; count < 10; count++) {
    await page.keyboard.press("Tab");
    const labels = await page
      .locator("[role]:focus")
      .evaluateAll((controls) => controls.map((control) => control.ariaLabel));
    for (const label of labels) focusedButtonLabels.add(label);
  }
  expect([...focusedButtonLabels]).toEqual(["Back"]);
});

for (const { name, path, buttonName } of [
  { name: "sheet", path: "", buttonName: "Conference" },
  { name: "dialog", path: "settings", buttonName: "Delete account" },
]) {
  test.describe(`a ${name}`, () => {
    const getFocusedControl = (page) => page.getByRole("dialog").locator(":focus");

    test.beforeEach(async ({ page, server }) => {
      await storeBrowserSession(page, server, "fan@example.com");
      await page.goto(path);
      await activateByKeyboard(page, getButton(page, buttonName));
      await expect(getFocusedControl(page)).toBeAttached();
    });

    test("keeps the focus inside", async ({ page }) => {
      for (let count = 0; count < 4; count++) {
        await page.keyboard.press("Shift+Tab");
        await expect(getFocusedControl(page)).toBeAttached();
      }
    });

    test("closes on Escape and returns the focus", async ({ page }) => {
      await page.keyboard.press("Escape");
      await expect(page.getByRole("dialog")).toBeHidden();
      await expect(getButton(page, buttonName)).toBeFocused();
    });
  });
}
