import { Lexer, type MarkedToken, type Token, type Tokens, type TokensList } from "marked";

const WEB_ADDRESS = /^https?:\/\/\S+$/i;
const MAX_SUMMARY_LENGTH = 200;
const MAX_NESTING_DEPTH = 6;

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

export interface ListBlock {
  type: "list";
  /** The first item's number, or null for bullets. */
  startNumber: number | null;
  items: ArticleBlock[][];
}

export type ArticleBlock = TextBlock | ListBlock | { type: "quote"; blocks: ArticleBlock[] };

/** Leaves markup below `MAX_NESTING_DEPTH` as text. marked recurses until the stack overflows. */
class DepthLimitedLexer extends Lexer {
  private depth = 0;

  override blockTokens(source: string, tokens?: Token[], isClipped?: boolean): Token[];
  override blockTokens(source: string, tokens?: TokensList, isClipped?: boolean): TokensList;
  override blockTokens(source: string, tokens: Token[] = [], isClipped?: boolean): Token[] {
    return this.lexWithinLimit(source, tokens, () => super.blockTokens(source, tokens, isClipped));
  }

  override inlineTokens(source: string, tokens: Token[] = []): Token[] {
    return this.lexWithinLimit(source, tokens, () => super.inlineTokens(source, tokens));
  }

  private lexWithinLimit(source: string, tokens: Token[], lexSource: () => Token[]): Token[] {
    if (this.depth > MAX_NESTING_DEPTH) {
      tokens.push({ type: "text", raw: source, text: source });
      return tokens;
    }
    this.depth++;
    const result = lexSource();
    this.depth--;
    return result;
  }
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

function convertList({ start, items }: Tokens.List): ListBlock {
  return {
    type: "list",
    startNumber: start === "" ? null : start,
    items: items.map((item) => convertBlockTokens(item.tokens)),
  };
}

function convertBlockTokens(tokens: Token[]): ArticleBlock[] {
  return (tokens as MarkedToken[]).flatMap((token): ArticleBlock | [] => {
    if (token.type === "space") return [];
    if (token.type === "list") return convertList(token);
    if (token.type === "blockquote") {
      return { type: "quote", blocks: convertBlockTokens(token.tokens) };
    }
    if (token.type === "heading") {
      const type = token.depth <= 2 ? "heading" : "subheading";
      return { type, spans: convertInlineTokens(token.tokens, {}) };
    }
    // The paragraph of a list item has the type "text".
    const spans =
      (token.type === "paragraph" || token.type === "text") && token.tokens
        ? convertInlineTokens(token.tokens, {})
        : [{ text: token.raw.trimEnd() }];
    return { type: "paragraph", spans };
  });
}

/** Parses paragraphs, headings, lists, quotes, emphasis and web links. Other markup stays as typed. */
export function parseArticleBody(body: string): ArticleBlock[] {
  return convertBlockTokens(new DepthLimitedLexer().lex(body));
}

function listParagraphTexts(block: ArticleBlock): string[] {
  if (block.type === "quote") return block.blocks.flatMap(listParagraphTexts);
  if (block.type === "list") return block.items.flat().flatMap(listParagraphTexts);
  return block.type === "paragraph" ? [block.spans.map((span) => span.text).join("")] : [];
}

/** The first paragraph or list item as plain text, cut at a word boundary. */
export function summarizeArticleBody(body: string): string {
  const [firstParagraph = ""] = parseArticleBody(body).flatMap(listParagraphTexts);
  const text = firstParagraph.replace(/\s+/g, " ");
  if (text.length <= MAX_SUMMARY_LENGTH) return text;
  return `${text.slice(0, MAX_SUMMARY_LENGTH).replace(/ \S*$/, "")}…`;
}
