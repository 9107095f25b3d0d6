import type { UpdateResult } from "@chalkline/core/schemas/feed";

import type { DataContext } from "../context";
import { applyParsedUpdates } from "../games/applyGameUpdates";
import type { GameSource } from "../games/gameChange";
import type { ParsedUpdate } from "../games/parseUpdate";
import { recordSourceError, recordSourceSuccess } from "./sourceHealth";

/** Applies `posts` in one transaction, and records the source's health. Returns each post's results. */
export async function storePosts(
  context: DataContext,
  source: GameSource,
  posts: ParsedUpdate[][],
): Promise<UpdateResult[][]> {
  const results = await applyParsedUpdates(context, posts.flat(), source);
  const hasAcceptedGame = results.some((result) => result.outcome !== "rejected");
  const resultLists = posts.map((updates) => results.splice(0, updates.length));

  for (const postResults of resultLists) {
    const rejection = postResults.find((result) => result.outcome === "rejected");
    if (rejection?.reason) await recordSourceError(context, source, rejection.reason);
  }
  if (hasAcceptedGame) await recordSourceSuccess(context, source);
  return resultLists;
}
