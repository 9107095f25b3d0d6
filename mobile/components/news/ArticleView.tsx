import type { Article } from "@chalkline/core/schemas/news";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { ArticleBody } from "@/components/news/ArticleBody";
import { HeroImage } from "@/components/news/HeroImage";
import { PublishedDate } from "@/components/news/PublishedDate";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { BRAND } from "@/constants/theme";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";
import { addOpacity } from "@/utils/color";

const HERO_HEIGHT = 220;
const WORDS_PER_MINUTE = 220;
/** Dark enough for the white headline to keep 4.5:1 over a white picture. */
const SCRIM = addOpacity(BRAND.navy, 0.62);

type ArticleViewProps = Pick<Article, "title" | "body" | "heroUrl" | "publishedAt"> & {
  id?: string;
};

export function ArticleView({ id, title, body, heroUrl, publishedAt }: ArticleViewProps) {
  const isWideLayout = useIsWideLayout();
  const readingMinutes = Math.ceil(body.split(/\s+/).length / WORDS_PER_MINUTE);
  return (
    <View role="article">
      <View style={[styles.hero, isWideLayout && styles.wideHero]}>
        <HeroImage articleId={id} url={heroUrl} style={StyleSheet.absoluteFill} />
        <LinearGradient colors={[addOpacity(BRAND.navy, 0), SCRIM]} style={styles.fade} />
        <LinearGradient colors={[SCRIM, addOpacity(BRAND.navy, 0.94)]} style={styles.titleBackdrop}>
          <Text role="heading" variant={isWideLayout ? "title" : "section"} style={styles.title}>
            {title}
          </Text>
        </LinearGradient>
      </View>
      <View style={styles.body}>
        <PublishedDate publishedAt={publishedAt} note={`${readingMinutes} min read`} />
        <ArticleBody body={body} />
      </View>
    </View>
  );
}

export function ArticleSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={HERO_HEIGHT} radius={0} />
      <View style={styles.body}>
        <SkeletonBlock width="40%" />
        <SkeletonBlock />
        <SkeletonBlock />
        <SkeletonBlock width="70%" />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  hero: {
    minHeight: HERO_HEIGHT,
    justifyContent: "flex-end",
    borderBottomLeftRadius: 18,
    borderBottomRightRadius: 18,
    backgroundColor: BRAND.navy,
    overflow: "hidden",
  },
  wideHero: { minHeight: 300 },
  fade: { height: 72 },
  titleBackdrop: { padding: SPACING.gutter, paddingTop: 0 },
  title: { color: BRAND.onNavy, fontWeight: "900" },
  body: { padding: SPACING.gutter, gap: 14 },
});
