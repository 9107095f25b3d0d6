import type { Sport } from "@chalkline/core/games/sports";
import type { Site } from "@chalkline/core/schemas/tournament";
import { getFormat } from "@chalkline/core/tournaments/formats";
import { findCurrentNode } from "@chalkline/core/tournaments/progress";
import { useState } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { ChampionCard } from "@/components/bracket/ChampionCard";
import { Connectors } from "@/components/bracket/Connectors";
import { formatWinnerTitle, getRoundAccent } from "@/components/bracket/labels";
import {
  computeLayout,
  getCardCenter,
  NODE_WIDTH,
  type Point,
  type Size,
} from "@/components/bracket/layout";
import { NodeCard } from "@/components/bracket/NodeCard";
import { findOpeningTransform } from "@/components/bracket/openingTransform";
import { CONTROLS_HEIGHT, TreeControls } from "@/components/bracket/TreeControls";
import { usePanZoom } from "@/components/bracket/usePanZoom";
import { WheelArea } from "@/components/bracket/WheelArea";
import { Pill } from "@/components/ui/Pill";
import type { GetTeam } from "@/hooks/useTeams";

export interface BracketViewProps {
  sport: Sport;
  season: number;
  site: Site;
  getTeam: GetTeam;
}

function getCellStyle({ x, y }: Point): ViewStyle {
  return { position: "absolute", left: x, top: y, width: NODE_WIDTH };
}

function MeasuredTree({
  viewport,
  site,
  season,
  sport,
  getTeam,
}: BracketViewProps & { viewport: Size }) {
  const { nodes, winnerId } = site;
  const layout = computeLayout(getFormat(sport, site.stage));
  const frame = { tree: layout.size, viewport };
  const currentNode = winnerId ? undefined : findCurrentNode(nodes);
  const focus = currentNode ? layout.getOrigin(currentNode.slot) : layout.championOrigin;
  const panZoom = usePanZoom(frame, () => findOpeningTransform(layout.cardOrigins, focus, frame));

  return (
    <>
      <View style={styles.fill}>
        <WheelArea onWheel={panZoom.applyWheel}>
          <GestureDetector gesture={panZoom.gesture}>
            <View collapsable={false} style={styles.fill}>
              <Animated.View style={[styles.tree, layout.size, panZoom.treeStyle]}>
                <Connectors site={site} layout={layout} />
                {layout.headings.map(({ round, label, origin }) => (
                  <Pill
                    key={round}
                    label={label}
                    accent={getRoundAccent(site, round)}
                    style={[getCellStyle(origin), styles.heading]}
                  />
                ))}
                {nodes.map((node) => (
                  <NodeCard
                    key={node.id}
                    site={site}
                    node={node}
                    getTeam={getTeam}
                    onFocus={() => panZoom.revealPoint(getCardCenter(layout.getOrigin(node.slot)))}
                    style={getCellStyle(layout.getOrigin(node.slot))}
                  />
                ))}
                <ChampionCard
                  title={formatWinnerTitle(site, sport, season)}
                  champion={winnerId ? getTeam(winnerId) : null}
                  style={getCellStyle(layout.championOrigin)}
                />
              </Animated.View>
            </View>
          </GestureDetector>
        </WheelArea>
      </View>
      <TreeControls onZoom={panZoom.zoomBy} onFit={panZoom.fitToScreen} />
    </>
  );
}

/** The pannable, zoomable tree. It opens on the live or next game. */
export function BracketTree(props: BracketViewProps) {
  const [viewport, setViewport] = useState<Size | null>(null);
  return (
    <View
      role="group"
      aria-label="Bracket tree"
      style={styles.fill}
      // On web, a covered screen is laid out with no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setViewport(layout)}
    >
      {viewport && (
        <MeasuredTree
          key={viewport.width}
          {...props}
          viewport={{ width: viewport.width, height: viewport.height - CONTROLS_HEIGHT }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tree: { position: "absolute", transformOrigin: "top left" },
  heading: { justifyContent: "center", paddingVertical: 9 },
});
