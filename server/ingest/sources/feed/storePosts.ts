import { zip } from "es-toolkit";

import type { UpdateResult } from "@chalkline/core/schemas/feed";

import type { DataContext } from "../../../platform/context";
import { applyParsedUpdates } from "../../games/applyGameUpdates";
import type { GameSource } from "../../games/gameChange";
import type { ParsedUpdate } from "../../games/parseUpdate";
import type { Post } from "./postQueue";
import { recordSourceError, recordSourceSuccesses } from "../health/sourceHealth";

/** Applies `posts` in one transaction, and records their sources' health. Returns each post's results. */
export async function storePosts(
  context: DataContext,
  posts: Post<ParsedUpdate>[],
): Promise<UpdateResult[][]> {
  const updates = posts.flatMap(({ source, games }) => games.map((parsed) => ({ source, parsed })));
  const results = await applyParsedUpdates(context, updates);
  const resultLists = posts.map(({ games }) => results.splice(0, games.length));

  const successfulSources: GameSource[] = [];
  for (const [{ source }, postResults] of zip(posts, resultLists)) {
    const rejection = postResults.find((result) => result.outcome === "rejected");
    if (rejection?.reason) await recordSourceError(context, source, rejection.reason);
    if (postResults.some((result) => result.outcome !== "rejected")) successfulSources.push(source);
  }
  await recordSourceSuccesses(context, successfulSources);
  return resultLists;
}
