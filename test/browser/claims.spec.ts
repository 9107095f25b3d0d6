import { CODE_RESEND_WAIT_SECONDS } from "@chalkline/core/accounts/accountRules";

import { createPlayer, submitClaim } from "../support/claims";
import { getCodeInput, storeBrowserSession, submitEmail } from "./accounts";
import { expect, test } from "./fixtures";

const SCHOOL_EMAIL = "sam@utexas.edu";
const getClaimButton = (page) => page.getByRole("link", { name: "Claim this profile" });

async function openClaimScreen(page, server) {
  const playerId = await createPlayer(server, "Sam Doe");
  await storeBrowserSession(page, server, "sam@example.com");
  await page.goto(`players/${playerId}`);
  await getClaimButton(page).click();
}

async function createPendingClaim(server) {
  const playerId = await createPlayer(server, "Sam Doe");
  const { token } = await server.createSession("sam@example.com");
  return submitClaim(server, token, playerId, SCHOOL_EMAIL);
}

async function openClaimQueue(browser, server) {
  const adminPage = await browser.newPage();
  await storeBrowserSession(adminPage, server, "admin@example.com", { role: "admin" });
  await adminPage.goto(`${server.url}/app/admin/claims`);
  return adminPage;
}

test("Acceptance check 6: an address outside .edu is refused and no code is sent", async ({
  page,
  server,
}) => {
  await openClaimScreen(page, server);
  await submitEmail(page, "user@example.com");
  await expect(page.getByText("Enter your school email address, ending in .edu.")).toBeVisible();
  expect(server.smtp.mails).toEqual([]);
});

test("Acceptance check 7: approval shows the green check and hides the claim button", async ({
  page,
  browser,
  server,
}) => {
  const { playerId } = await createPendingClaim(server);
  await storeBrowserSession(page, server, "fan@example.com");
  await page.goto(`players/${playerId}`);
  await expect(getClaimButton(page)).toBeVisible();

  const adminPage = await openClaimQueue(browser, server);
  await adminPage.getByRole("button", { name: "Approve", exact: true }).click();
  await expect(adminPage.getByText("No pending claims")).toBeVisible();
  await adminPage.close();

  await page.reload();
  await expect(page.getByRole("img", { name: /verified/i })).toBeVisible();
  await expect(getClaimButton(page)).toBeHidden();
});

test("Acceptance check 8: five wrong codes lock the code until a new one is requested", async ({
  page,
  server,
}) => {
  await page.clock.install();
  await openClaimScreen(page, server);
  await submitEmail(page, SCHOOL_EMAIL);
  await expect(getCodeInput(page)).toBeVisible();
  const code = server.smtp.readLatestCode(SCHOOL_EMAIL);

  for (const message of ["4 tries", "3 tries", "2 tries", "1 try", "locked"]) {
    await getCodeInput(page).fill(code === "000000" ? "111111" : "000000");
    await expect(page.getByRole("alert")).toContainText(message);
  }
  await getCodeInput(page).fill(code);
  await expect(getCodeInput(page)).toHaveValue("");
  await expect(page.getByRole("alert")).toContainText("locked");

  server.context.clock.advance(CODE_RESEND_WAIT_SECONDS * 1000);
  await page.clock.fastForward(CODE_RESEND_WAIT_SECONDS * 1000);
  await page.getByRole("button", { name: "Send a new code" }).click();
  await expect(page.getByText("We sent a new code.")).toBeVisible();
  await getCodeInput(page).fill(server.smtp.readLatestCode(SCHOOL_EMAIL));
  await expect(page.getByText("Pending admin", { exact: true })).toBeVisible();
});

test("a rejection's reason reaches the athlete's open Settings as text", async ({
  page,
  browser,
  server,
}) => {
  await createPendingClaim(server);
  await storeBrowserSession(page, server, "sam@example.com");
  await page.goto("settings");
  await expect(page.getByText("Pending admin")).toBeVisible();

  const adminPage = await openClaimQueue(browser, server);
  await adminPage.getByRole("button", { name: "Reject", exact: true }).click();
  await adminPage.getByRole("textbox", { name: "Reason" }).fill("<b>Not</b> on the roster");
  await adminPage.getByRole("button", { name: "Reject claim" }).click();

  await expect(page.getByText("Rejected: <b>Not</b> on the roster")).toBeVisible();
  await adminPage.close();
});

test("a double-click on Approve approves one claim", async ({ page, server }) => {
  await createPendingClaim(server);
  const { token } = await server.createSession("al@example.com");
  await submitClaim(server, token, await createPlayer(server, "Al Roe"), "al@utexas.edu");
  await storeBrowserSession(page, server, "admin@example.com", { role: "admin" });
  await page.goto("admin/claims");
  const approveButtons = page.getByRole("button", { name: "Approve", exact: true });

  // Clicks the same point again as soon as the first card has left.
  await approveButtons.first().evaluate(async (button) => {
    const { x, y } = button.getBoundingClientRect();
    button.click();
    while (button.isConnected) await new Promise(requestAnimationFrame);
    document.elementFromPoint(x + 20, y + 20).click();
  });

  await approveButtons.click({ trial: true, timeout: 5000 });
  expect((await server.getJson("/me/claim", { token })).claim.status).toBe("pending");
});

test.describe("with the athlete's claim screen open", () => {
  let decideClaim;

  test.beforeEach(async ({ page, server }) => {
    const { id, playerId } = await createPendingClaim(server);
    const { token } = await server.createSession("admin@example.com", "admin");
    decideClaim = (decision) =>
      server.request("POST", `/admin/claims/${id}/${decision}`, { token, body: { reason: "No." } });
    await storeBrowserSession(page, server, "sam@example.com");
    await page.goto(`players/${playerId}`);
    await page.getByRole("link", { name: "Your claim is pending admin" }).click();
    await expect(page.getByText("Your claim is in")).toBeVisible();
    await decideClaim("approve");
    await expect(page.getByText("You’re verified")).toBeVisible();
  });

  test("View profile shows the check after approval", async ({ page }) => {
    await page.getByRole("link", { name: "View profile" }).click();
    await expect(page.getByRole("img", { name: /verified/i })).toBeVisible();
  });

  test("a revoked claim can be made again", async ({ page }) => {
    await page.reload();
    await expect(page.getByText("You’re verified")).toBeVisible();
    await decideClaim("revoke");
    await page.getByRole("button", { name: "Claim again" }).click();
    await expect(page.getByRole("textbox", { name: "School email" })).toBeVisible();
  });
});

test("a typed school address is kept after Back", async ({ page, server }) => {
  await openClaimScreen(page, server);
  await page.getByRole("textbox", { name: "School email" }).pressSequentially(SCHOOL_EMAIL);
  await page.goBack();
  await getClaimButton(page).click();
  await expect(page.getByRole("textbox", { name: "School email" })).toHaveValue(SCHOOL_EMAIL);
});
