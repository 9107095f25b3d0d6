import fc from "fast-check";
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

test("a list's items keep their emphasis and their nested lists", () => {
  expect(parseArticleBody("3. **One**\n   - Inner\n4. Two")).toMatchObject([
    {
      type: "list",
      startNumber: 3,
      items: [
        [{ spans: [{ text: "One", isBold: true }] }, { type: "list", startNumber: null }],
        [{ spans: [{ text: "Two" }] }],
      ],
    },
  ]);
});

test("a quote holds its paragraphs without their markers", () => {
  expect(parseArticleBody("> One\n>\n> Two")).toMatchObject([
    { type: "quote", blocks: [{ spans: [{ text: "One" }] }, { spans: [{ text: "Two" }] }] },
  ]);
});

test.each(["- **First**\n- Second", "> *First*"])("the summary of %j has no markup", (body) => {
  expect(summarizeArticleBody(body)).toBe("First");
});

test.each([
  ["quotes", `${">".repeat(19_000)} innermost`],
  ["lists", `${"- ".repeat(9000)}innermost`],
  ["emphasis", `${"*a ".repeat(3000)}innermost${" a*".repeat(3000)}`],
  ["strikethrough", `${"~~a ".repeat(2400)}innermost${" a~~".repeat(2400)}`],
])("text inside thousands of levels of %s is kept", (_name, body) => {
  expect(JSON.stringify(parseArticleBody(body))).toContain("innermost");
});

test("any mix of nested markers parses", () => {
  const marker = fc.constantFrom(
    "> ",
    ">>>>>>>",
    "- - - - ",
    "1. ",
    "- [x] ",
    "\n",
    "  ",
    "a",
    "*",
  );
  fc.assert(
    fc.property(fc.array(marker, { maxLength: 40, size: "max" }), (markers) => {
      expect(() => parseArticleBody(markers.join(""))).not.toThrow();
    }),
    { numRuns: 2000 },
  );
});
