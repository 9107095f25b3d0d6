import type { CSSProperties, JSXElement } from "satori/jsx";

/** Data URIs, by the `logoUrl` that they stand for. */
export type ImageSources = Map<string, string>;

export type Child = JSXElement | false;

/** The font has no emoji, and would draw a box for each. */
const EMOJI = /(?![©®™])[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{RI}]|\u200D|\uFE0F/gu;

function createElement(type: string, props: object): JSXElement {
  return { type, props, key: null };
}

export function createBox(style: CSSProperties, ...children: Child[]): JSXElement {
  return createElement("div", { style: { display: "flex", ...style }, children });
}

/** Text that ends in an ellipsis after `maxLineCount` lines. */
export function createText(style: CSSProperties, text: string, maxLineCount = 1): JSXElement {
  return createElement("div", {
    style: { display: "block", lineClamp: maxLineCount, wordBreak: "break-word", ...style },
    children: text.replace(EMOJI, ""),
  });
}

export function createImage(source: string, size: number): JSXElement {
  return createElement("img", { src: source, width: size, height: size });
}
