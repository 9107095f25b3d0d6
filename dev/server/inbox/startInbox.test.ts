import { afterEach, beforeEach, expect, it } from "vitest";

import { startInbox } from "./startInbox";

let inbox;
beforeEach(async () => {
  inbox = await startInbox(0);
});
afterEach(() => inbox.stop());

const mail = {
  to: "fan@example.com",
  subject: "Your code",
  text: "Use 123456.",
  html: "<p>Hi</p>",
};
const fetchPage = async () => (await fetch(inbox.url)).text();

it("shows the newest code first", async () => {
  await inbox.mailer.sendMail(mail);
  await inbox.mailer.sendMail({ ...mail, text: "Use 654321." });
  expect((await fetchPage()).match(/(?<=<code>)\d+/g)).toEqual(["654321", "123456"]);
});

it("shows markup in a subject as text", async () => {
  await inbox.mailer.sendMail({ ...mail, subject: "<b>Approved</b>" });
  const page = await fetchPage();
  expect(page).toContain("&lt;b&gt;Approved");
  expect(page).not.toContain("<b>");
});
