import { SCORES_LINK } from "@/app/screenLink";
import { ArticleCard, ArticleCardSkeleton } from "@/components/news/ArticleCard";
import { ArticleGrid } from "@/components/news/ArticleGrid";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadMoreButton } from "@/components/ui/LoadMoreButton";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useListArticlesInfiniteQuery } from "@/slices/news";

const SKELETON = (
  <Skeleton>
    <ArticleGrid>
      <ArticleCardSkeleton />
      <ArticleCardSkeleton />
      <ArticleCardSkeleton />
    </ArticleGrid>
  </Skeleton>
);

export function NewsScreen() {
  const query = useListArticlesInfiniteQuery();
  const articles = query.currentData?.pages.flatMap((page) => page.articles) ?? [];
  return (
    <Screen title="News" width="wide" query={query}>
      <QueryContent query={query} skeleton={SKELETON}>
        {() =>
          articles.length === 0 ? (
            <EmptyState
              icon="newspaper-outline"
              title="No news yet"
              message="Breakdowns and updates from our editors will appear here."
              action={{ label: "See today’s scores", link: SCORES_LINK }}
            />
          ) : (
            <ArticleGrid>
              {articles.map((article) => (
                <ArticleCard key={article.id} article={article} />
              ))}
            </ArticleGrid>
          )
        }
      </QueryContent>
      <LoadMoreButton query={query} />
    </Screen>
  );
}
