import { expect, test } from "vitest";

import { parseArticleBody, summarizeArticleBody } from "./articleBody";

test("headings and paragraphs become blocks", () => {
  const types = parseArticleBody("## One\n\nTwo\n\n### Three").map(({ type }) => type);
  expect(types).toEqual(["heading", "paragraph", "subheading"]);
});

test("emphasis nests inside a link", () => {
  expect(parseArticleBody("[*the* **poll**](https://example.com/a?b=1&c=2)")[0].spans).toEqual([
    { text: "the", isItalic: true, href: "https://example.com/a?b=1&c=2" },
    { text: " ", href: "https://example.com/a?b=1&c=2" },
    { text: "poll", isBold: true, href: "https://example.com/a?b=1&c=2" },
  ]);
});

test.each([
  "<script>alert(1)</script>",
  'A <b onclick="x()">bold</b> claim',
  "[tap](javascript:alert(1))",
  "[tap](chalkline://app/admin)",
  "![photo](https://example.com/a.png)",
  "Write to desk@example.com",
  "Texas A&M &amp; St. John's < 5",
  "- one\n- two",
  "> quoted",
  "`code` and ~~struck~~",
  "| a | b |\n|---|---|\n| 1 | 2 |",
  "[note]: https://example.com",
])("%j stays plain text", (body) => {
  const spans = parseArticleBody(body).flatMap((block) => block.spans);
  expect(spans.map(({ text }) => text).join("")).toBe(body);
  expect(spans.filter(({ href }) => href)).toEqual([]);
});

test("a summary is the first paragraph without its markup", () => {
  expect(summarizeArticleBody("## Title\n\nThe **first**\nline.\n\nMore.")).toBe("The first line.");
});

test("a long summary ends after a whole word", () => {
  expect(summarizeArticleBody("doubleheader ".repeat(30))).toMatch(
    /^(doubleheader ){14}doubleheader…$/,
  );
});
