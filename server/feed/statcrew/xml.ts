import { XMLParser, XMLValidator } from "fast-xml-parser";

import { HttpError } from "../../http/errors";

const MAX_NESTING_DEPTH = 20;
const MAX_MESSAGE_LENGTH = 300;

/** An element as the parser returns it with `preserveOrder`: its children under its tag name. */
type ParsedNode = ChildrenByTagName & { ":@"?: Record<string, string> };

interface ChildrenByTagName {
  [tagName: string]: ParsedNode[];
}

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: "",
  parseTagValue: false,
  // Also decodes numeric references, such as &#233;.
  htmlEntities: true,
  maxNestedTags: MAX_NESTING_DEPTH,
});

export function createFileError(problem: string): HttpError {
  const message = `The press-box file can't be read: ${problem}`;
  return new HttpError(400, "invalid_file", message.slice(0, MAX_MESSAGE_LENGTH));
}

export class XmlElement {
  constructor(
    private readonly tagName: string,
    private readonly node: ParsedNode,
  ) {}

  listChildren(tagName: string): XmlElement[] {
    return selectElements(this.node[this.tagName] ?? [], tagName);
  }

  findChild(tagName: string): XmlElement | undefined {
    return this.listChildren(tagName)[0];
  }

  /** An empty attribute counts as absent, here and in the other readers. */
  readText(attribute: string): string | undefined {
    return this.node[":@"]?.[attribute]?.trim() || undefined;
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
    throw createFileError(`${this.tagName}@${attribute} must be ${expectedFormat}, not "${text}".`);
  }
}

function selectElements(nodes: ParsedNode[], tagName: string): XmlElement[] {
  return nodes.filter((node) => tagName in node).map((node) => new XmlElement(tagName, node));
}

function parseNodes(xml: string): ParsedNode[] {
  try {
    return parser.parse(xml) as ParsedNode[];
  } catch (error) {
    throw createFileError(`${(error as Error).message}.`);
  }
}

/** Parses a whole, well-formed document whose root is `rootTagName`, or throws an `HttpError`. */
export function parseXml(xml: string, rootTagName: string): XmlElement {
  if (/<!(DOCTYPE|ENTITY)/i.test(xml)) {
    throw createFileError("DOCTYPE and entity declarations are not allowed.");
  }
  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    const { line, msg } = validation.err;
    throw createFileError(`the XML is incomplete or malformed (line ${line}: ${msg})`);
  }
  const [root, ...otherRoots] = selectElements(parseNodes(xml), rootTagName);
  if (!root || otherRoots.length > 0) throw createFileError(`it must hold one <${rootTagName}>.`);
  return root;
}
