import { expect, test } from "vitest";

import { buildCodeMail } from "./codeMail";

const mail = buildCodeMail("sam@example.edu", "042917", {
  subject: "Your code",
  heading: "Claim your page",
  instruction: "Enter this code to claim <b>Sam</b> of Texas A&M.",
  lifetimeMinutes: 15,
});

test("the HTML part escapes the content", () => {
  expect(mail.html).toContain("claim &lt;b&gt;Sam&lt;/b&gt; of Texas A&amp;M.");
});

test("the text part keeps the content as written", () => {
  expect(mail.text).toContain("claim <b>Sam</b> of Texas A&M.");
});

test.each(["text", "html"])("the %s part states the code's lifetime", (part) => {
  expect(mail[part]).toContain("expires in 15 minutes");
});
