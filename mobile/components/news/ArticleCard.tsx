import type { ArticleSummary } from "@chalkline/core/schemas/news";
import { StyleSheet, View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { HeroImage } from "@/components/news/HeroImage";
import { PublishedDate } from "@/components/news/PublishedDate";
import { Card } from "@/components/ui/Card";
import { SkeletonBlock } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";

const IMAGE_HEIGHT = 170;

export function ArticleCard({ article }: { article: ArticleSummary }) {
  return (
    <Card isFlush link={buildLink("Article", { articleId: article.id })} style={styles.card}>
      <HeroImage articleId={article.id} url={article.heroUrl} style={styles.image} />
      <View style={styles.text}>
        <Text variant="cardTitle">{article.title}</Text>
        <View style={styles.summary}>
          <Text variant="small" color="secondary" numberOfLines={2}>
            {article.summary}
          </Text>
        </View>
        <PublishedDate publishedAt={article.publishedAt} />
      </View>
    </Card>
  );
}

export function ArticleCardSkeleton() {
  return (
    <Card isFlush style={styles.card}>
      <SkeletonBlock height={IMAGE_HEIGHT} radius={0} />
      <View style={styles.text}>
        <SkeletonBlock width="80%" height={18} />
        <SkeletonBlock />
        <SkeletonBlock width="40%" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: 18 },
  image: { height: IMAGE_HEIGHT },
  text: { flexGrow: 1, padding: SPACING.gutter, paddingTop: 14, gap: SPACING.gap },
  summary: { flexGrow: 1 },
});
