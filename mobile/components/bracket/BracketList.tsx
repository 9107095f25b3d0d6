import { Fragment } from "react";
import { ScrollView, StyleSheet } from "react-native";

import type { BracketViewProps } from "@/components/bracket/BracketTree";
import { ChampionCard } from "@/components/bracket/ChampionCard";
import { ROUNDS } from "@/components/bracket/labels";
import { NodeCard } from "@/components/bracket/NodeCard";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { CONTENT_WIDTHS, SPACING } from "@/constants/layout";

/** The same games as the tree, in playing order, with no panning needed to reach one. */
export function BracketList({
  bracket: { nodes, season, championId },
  ...cardProps
}: BracketViewProps) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {championId && <ChampionCard season={season} champion={cardProps.getTeam(championId)} />}
      {ROUNDS.map(({ number, label }) => (
        <Fragment key={number}>
          <SectionHeader title={label} />
          {nodes
            .filter((node) => node.round === number)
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
