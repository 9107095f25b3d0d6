import type { Sport } from "@chalkline/core/games/sports";
import { StyleSheet, View } from "react-native";

import { buildLink, type ScreenLink } from "@/app/screenLink";
import { useLeadersHeadline } from "@/components/leaders/useLeadersHeadline";
import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE, RADII, SPACING } from "@/constants/layout";
import type { AccentName } from "@/constants/theme";
import { usePolling } from "@/hooks/usePolling";
import { useRpiHeadline } from "@/hooks/useRpiHeadline";
import { useTournamentSummary } from "@/hooks/useTournamentSummary";
import { useListArticlesInfiniteQuery } from "@/slices/news";

interface TileProps {
  icon: IconName;
  accent: AccentName;
  title: string;
  headline: string;
  link: ScreenLink;
}

function Tile({ icon, accent, title, headline, link }: TileProps) {
  return (
    <Card link={link} style={styles.tile}>
      <View style={styles.icons}>
        <IconTile icon={icon} accent={accent} />
        <Icon name="chevron-forward" size={18} color="secondary" />
      </View>
      <Text variant="cardTitle" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {title}
      </Text>
      <Text variant="small" color="secondary" numberOfLines={3} style={styles.headline}>
        {headline}
      </Text>
    </Card>
  );
}

function useNewsHeadline(): string | undefined {
  const query = useListArticlesInfiniteQuery();
  usePolling(query);
  return query.currentData?.pages[0]?.articles[0]?.title;
}

/** A tile describes its screen while it has no headline. */
export function HeadlineTiles({ sport }: { sport: Sport }) {
  const leadersHeadline = useLeadersHeadline(sport);
  const rpiHeadline = useRpiHeadline(sport);
  const tournamentHeadline = useTournamentSummary(sport).headline;
  const newsHeadline = useNewsHeadline();
  return (
    <View style={styles.grid}>
      <Tile
        icon="medal"
        accent="green"
        title="Leaders"
        headline={leadersHeadline ?? "The top hitters and pitchers"}
        link={buildLink("Leaders", { sport })}
      />
      <Tile
        icon="stats-chart"
        accent="violet"
        title="RPI"
        headline={rpiHeadline ?? "Every team’s tournament résumé"}
        link={buildLink("Rpi", { sport })}
      />
      <Tile
        icon="trophy"
        accent="amber"
        title="Tournament"
        headline={tournamentHeadline ?? "The road to the national title"}
        link={buildLink("Bracket", { sport })}
      />
      <Tile
        icon="newspaper"
        accent="blue"
        title="News"
        headline={newsHeadline ?? "Breakdowns from our editors"}
        link={buildLink("News")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gap },
  tile: { flexGrow: 1, width: "45%", gap: 2, padding: 14, borderRadius: RADII.group },
  icons: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginBottom: SPACING.gap,
  },
  // Two lines, so that most headlines arrive without moving the rows below.
  headline: { minHeight: 36 },
});
