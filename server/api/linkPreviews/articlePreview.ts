import type { DataContext } from "../../platform/context";
import { getPublishedArticle } from "../news/queries";
import type { LinkPreview } from "./types";

export async function loadArticlePreview(
  { database }: DataContext,
  articleId: string,
): Promise<LinkPreview> {
  const { title, summary, heroUrl } = await getPublishedArticle(database, articleId);
  return {
    title,
    description: summary || title,
    card: { kind: "story", caption: "News", title, subtitle: heroUrl ? "" : summary, heroUrl },
  };
}
