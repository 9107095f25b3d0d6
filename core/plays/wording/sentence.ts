import { normalizePlayerName } from "../../players/playerName";
import type { TextSpan } from "../../schemas/plays";
import type { Player } from "../types";

/** Words and players in reading order. The strings carry their own spaces. */
export type Sentence = (string | Player)[];

/** Converts `sentence` to spans, in which each known player links to their page. */
export function convertToSpans(sentence: Sentence): TextSpan[] {
  const spans: TextSpan[] = [];
  for (const part of sentence) {
    const text = typeof part === "string" ? part : normalizePlayerName(part.name);
    if (typeof part !== "string" && part.playerId !== null) {
      spans.push({ text, target: { type: "player", id: part.playerId } });
      continue;
    }
    const lastSpan = spans.at(-1);
    // A name such as "Sam Doe Jr." has already ended the sentence.
    if (text === "" || (text === "." && lastSpan?.text.endsWith("."))) continue;
    if (lastSpan && !lastSpan.target) lastSpan.text += text;
    else spans.push({ text });
  }
  return spans;
}

/** "Doe", "Doe and Roe" or "Doe, Roe and Poe". */
export function insertListSeparators<Item>(items: Item[]): (Item | string)[] {
  return items.flatMap((item, index) => {
    if (index === 0) return [item];
    return [index === items.length - 1 ? " and " : ", ", item];
  });
}
