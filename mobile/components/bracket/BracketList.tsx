import { getFormat } from "@chalkline/core/tournaments/formats";
import { Fragment } from "react";
import { ScrollView, StyleSheet } from "react-native";

import type { BracketViewProps } from "@/components/bracket/BracketTree";
import { ChampionCard } from "@/components/bracket/ChampionCard";
import { formatWinnerTitle } from "@/components/bracket/labels";
import { NodeCard } from "@/components/bracket/NodeCard";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { CONTENT_WIDTHS, SPACING } from "@/constants/layout";

/** The same games as the tree, in playing order, with no panning needed to reach one. */
export function BracketList({ sport, season, ...cardProps }: BracketViewProps) {
  const { site, getTeam } = cardProps;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {site.winnerId && (
        <ChampionCard
          title={formatWinnerTitle(site, sport, season)}
          champion={getTeam(site.winnerId)}
        />
      )}
      {getFormat(sport, site.stage).roundNames.map((label, index) => (
        <Fragment key={label}>
          <SectionHeader title={label} />
          {site.nodes
            .filter((node) => node.round === index + 1)
            .map((node) => (
              <NodeCard key={node.id} {...cardProps} node={node} />
            ))}
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: "100%",
    maxWidth: CONTENT_WIDTHS.narrow,
    alignSelf: "center",
    padding: SPACING.gutter,
    gap: SPACING.medium,
  },
});
