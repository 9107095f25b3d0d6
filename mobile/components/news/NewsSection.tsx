import { StyleSheet, View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { ArticleCard } from "@/components/news/ArticleCard";
import { ArticleGrid } from "@/components/news/ArticleGrid";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SPACING } from "@/constants/layout";
import { usePolling } from "@/hooks/usePolling";
import { useListArticlesInfiniteQuery } from "@/slices/news";

const ARTICLE_COUNT = 3;

/** The latest articles, below the games on Scores. Hidden while there are none. */
export function NewsSection() {
  const query = useListArticlesInfiniteQuery();
  usePolling(query);
  const articles = query.currentData?.pages[0]?.articles.slice(0, ARTICLE_COUNT) ?? [];
  if (articles.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title="News" action={{ label: "All news", link: buildLink("News") }} />
      <ArticleGrid>
        {articles.map((article) => (
          <ArticleCard key={article.id} article={article} />
        ))}
      </ArticleGrid>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.medium } });
