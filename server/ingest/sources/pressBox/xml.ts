import { SaxesParser } from "saxes";

const MAX_NESTING_DEPTH = 20;
const MAX_MESSAGE_LENGTH = 300;
/** An ampersand that starts no XML reference, as in a "Texas A&M" that a scorer typed. */
const UNESCAPED_AMPERSAND = /&(?!(?:amp|lt|gt|quot|apos|nbsp|#\d+|#x[\dA-Fa-f]+);)/g;

/** A fault in a file, with a message that is fit to show to its sender. */
export class PressBoxFileError extends Error {
  constructor(problem: string) {
    super(`The press-box file can't be read: ${problem}`.slice(0, MAX_MESSAGE_LENGTH));
  }
}

export class XmlElement {
  readonly children: XmlElement[] = [];

  constructor(
    private readonly tagName: string,
    private readonly attributes: Record<string, string>,
  ) {}

  listChildren(tagName: string): XmlElement[] {
    return this.children.filter((child) => child.tagName === tagName);
  }

  findChild(tagName: string): XmlElement | undefined {
    return this.listChildren(tagName)[0];
  }

  /** An empty attribute counts as absent, here and in the other readers. */
  readText(attribute: string): string | undefined {
    return this.attributes[attribute]?.trim() || undefined;
  }

  readInteger(attribute: string): number | undefined {
    const match = this.readPattern(attribute, /^\d{1,10}$/, "a whole number");
    return match && Number(match[0]);
  }

  readFlag(attribute: string): boolean | undefined {
    const match = this.readPattern(attribute, /^[YN]$/i, "Y or N");
    return match && match[0].toUpperCase() === "Y";
  }

  /** Throws an error that names `expectedFormat` if the attribute does not match `pattern`. */
  readPattern(
    attribute: string,
    pattern: RegExp,
    expectedFormat: string,
  ): RegExpExecArray | undefined {
    const text = this.readText(attribute);
    if (text === undefined) return undefined;
    const match = pattern.exec(text);
    if (match) return match;
    throw new PressBoxFileError(
      `${this.tagName}@${attribute} must be ${expectedFormat}, not "${text}".`,
    );
  }
}

/** Returns an unnamed element whose only child is the root of `xml`. */
function parseDocument(xml: string): XmlElement {
  const document = new XmlElement("", {});
  const openElements = [document];
  const parser = new SaxesParser();
  parser.ENTITIES.nbsp = "\u00a0";
  parser.on("opentag", ({ name, attributes }) => {
    if (openElements.length > MAX_NESTING_DEPTH) {
      throw new PressBoxFileError(`its elements are nested more than ${MAX_NESTING_DEPTH} deep.`);
    }
    const element = new XmlElement(name, attributes);
    openElements.at(-1)?.children.push(element);
    openElements.push(element);
  });
  parser.on("closetag", () => openElements.pop());
  parser.on("error", ({ message }) => {
    throw new PressBoxFileError(`the XML is incomplete or malformed (line ${message})`);
  });
  parser.write(xml.replace(UNESCAPED_AMPERSAND, "&amp;")).close();
  return document;
}

/** Parses a whole, well-formed document whose root is `rootTagName`, or throws a `PressBoxFileError`. */
export function parseXml(xml: string, rootTagName: string): XmlElement {
  if (/<!(DOCTYPE|ENTITY)/i.test(xml)) {
    throw new PressBoxFileError("DOCTYPE and entity declarations are not allowed.");
  }
  const root = parseDocument(xml).findChild(rootTagName);
  if (!root) throw new PressBoxFileError(`it must hold one <${rootTagName}>.`);
  return root;
}
