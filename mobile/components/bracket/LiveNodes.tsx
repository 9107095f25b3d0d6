import type { Site } from "@chalkline/core/schemas/tournament";
import { ScrollView, StyleSheet, View } from "react-native";

import { NODE_WIDTH } from "@/components/bracket/layout";
import { NodeCard } from "@/components/bracket/NodeCard";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SPACING } from "@/constants/layout";
import type { GetTeam } from "@/hooks/useTeams";

interface LiveNodesProps {
  sites: Site[];
  getTeam: GetTeam;
}

/** The live games of `sites`, in a strip that scrolls sideways. */
export function LiveNodes({ sites, ...cardProps }: LiveNodesProps) {
  const cards = sites.flatMap((site) =>
    site.nodes
      .filter(({ game, winnerId }) => game?.status === "live" && !winnerId)
      .map((node) => (
        <NodeCard
          key={node.id}
          {...cardProps}
          site={site}
          node={node}
          title={site.name}
          style={styles.card}
        />
      )),
  );
  if (cards.length === 0) return null;
  return (
    <View>
      <SectionHeader title="Live now" />
      <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.cards}>
        {cards}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.gutter },
  cards: {
    gap: SPACING.medium,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.medium,
    paddingBottom: SPACING.tight,
  },
  card: { width: NODE_WIDTH + SPACING.section },
});
