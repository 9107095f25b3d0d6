import { Lexer, type MarkedToken, type Token } from "marked";

const WEB_ADDRESS = /^https?:\/\/\S+$/i;
const MAX_SUMMARY_LENGTH = 200;

interface SpanStyle {
  isBold?: boolean;
  isItalic?: boolean;
  href?: string;
}

export interface TextSpan extends SpanStyle {
  text: string;
}

export interface TextBlock {
  type: "heading" | "subheading" | "paragraph";
  spans: TextSpan[];
}

function convertInlineTokens(tokens: Token[], style: SpanStyle): TextSpan[] {
  // `Token` also covers the tokens of extensions, and none is registered.
  return (tokens as MarkedToken[]).flatMap((token) => {
    if (token.type === "strong")
      return convertInlineTokens(token.tokens, { ...style, isBold: true });
    if (token.type === "em") return convertInlineTokens(token.tokens, { ...style, isItalic: true });
    if (token.type === "link" && WEB_ADDRESS.test(token.href)) {
      return convertInlineTokens(token.tokens, { ...style, href: token.href });
    }
    return { ...style, text: token.type === "escape" ? token.text : token.raw };
  });
}

/** Parses Markdown paragraphs, headings, emphasis and web links. Other markup stays as typed. */
export function parseArticleBody(body: string): TextBlock[] {
  return (Lexer.lex(body) as MarkedToken[]).flatMap((token): TextBlock | [] => {
    if (token.type === "space") return [];
    if (token.type === "heading") {
      const type = token.depth <= 2 ? "heading" : "subheading";
      return { type, spans: convertInlineTokens(token.tokens, {}) };
    }
    const spans =
      token.type === "paragraph"
        ? convertInlineTokens(token.tokens, {})
        : [{ text: token.raw.trimEnd() }];
    return { type: "paragraph", spans };
  });
}

/** The first paragraph as plain text, cut at a word boundary. */
export function summarizeArticleBody(body: string): string {
  const spans = parseArticleBody(body).find(({ type }) => type === "paragraph")?.spans ?? [];
  const text = spans
    .map((span) => span.text)
    .join("")
    .replace(/\s+/g, " ");
  if (text.length <= MAX_SUMMARY_LENGTH) return text;
  return `${text.slice(0, MAX_SUMMARY_LENGTH).replace(/ \S*$/, "")}…`;
}
