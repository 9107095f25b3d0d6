import { StyleSheet, View } from "react-native";

import type { ScreenProps } from "@/app/routes";
import { ArticleSkeleton, ArticleView } from "@/components/news/ArticleView";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { ShareButton } from "@/components/ui/ShareButton";
import { SPACING } from "@/constants/layout";
import { useGetArticleQuery } from "@/slices/news";

export function ArticleScreen({ route }: ScreenProps<"Article">) {
  const query = useGetArticleQuery(route.params.articleId);
  const loadedArticle = query.currentData?.article;
  const shareButton = loadedArticle && (
    <ShareButton text={loadedArticle.title} path={`news/${loadedArticle.id}`} />
  );
  return (
    <Screen title="Article" query={query} headerRight={shareButton}>
      <View style={styles.fullBleed}>
        <QueryContent query={query} skeleton={<ArticleSkeleton />}>
          {({ article }) => <ArticleView {...article} />}
        </QueryContent>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ fullBleed: { margin: -SPACING.gutter } });
