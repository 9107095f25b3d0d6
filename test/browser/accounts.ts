import { expect } from "@playwright/test";

/**
 * Stores a session in the browser, for tests that are not about signing in. Call it before opening
 * the app. Resolves to `{ token, user }`.
 */
export async function storeBrowserSession(page, server, email, { role, theme } = {}) {
  const { token } = await server.createSession(email, role);
  if (theme) await server.request("PATCH", "/me", { token, body: { theme } });
  const session = { token, ...(await server.getJson("/me", { token })) };
  await page.goto(`${server.url}/health`);
  await page.evaluate(
    (json) => localStorage.setItem("chalkline.session", json),
    JSON.stringify(session),
  );
  return session;
}

export function getCodeInput(page) {
  return page.getByRole("textbox", { name: "6-digit code" });
}

export async function submitEmail(page, email) {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
}

/** Completes the open sign-in screen with the code that the SMTP server receives. */
export async function completeSignIn(page, server, email) {
  await submitEmail(page, email);
  await expect(getCodeInput(page)).toBeVisible();
  await getCodeInput(page).fill(server.smtp.readLatestCode(email));
  await expect(getCodeInput(page)).toBeHidden();
}
