import { findCurrentNode } from "@chalkline/core/tournaments/progress";
import type { Bracket } from "@chalkline/core/schemas/bracket";
import type { Sport } from "@chalkline/core/games/sports";
import { useState } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { ChampionCard } from "@/components/bracket/ChampionCard";
import { Connectors } from "@/components/bracket/Connectors";
import { ROUNDS } from "@/components/bracket/labels";
import {
  CHAMPION_ORIGIN,
  getHeadingOrigin,
  getNodeCenter,
  getNodeOrigin,
  NODE_WIDTH,
  type Point,
  TREE_SIZE,
} from "@/components/bracket/layout";
import { NodeCard } from "@/components/bracket/NodeCard";
import { TreeControls } from "@/components/bracket/TreeControls";
import { usePanZoom } from "@/components/bracket/usePanZoom";
import type { Size } from "@/components/bracket/viewTransform";
import { WheelArea } from "@/components/bracket/WheelArea";
import { Pill } from "@/components/ui/Pill";
import type { GetTeam } from "@/hooks/useTeams";

export interface BracketViewProps {
  sport: Sport;
  bracket: Bracket;
  getTeam: GetTeam;
  onOpenGame: (gameId: string) => void;
}

function getCellStyle({ x, y }: Point): ViewStyle {
  return { position: "absolute", left: x, top: y, width: NODE_WIDTH };
}

function MeasuredTree({
  viewport,
  bracket,
  onOpenGame,
  sport,
  getTeam,
}: BracketViewProps & { viewport: Size }) {
  const { nodes, season, championId } = bracket;
  const currentNode = findCurrentNode(nodes);
  const panZoom = usePanZoom(viewport, currentNode ? getNodeCenter(currentNode) : CHAMPION_ORIGIN);

  function openTappedGame(gameId: string) {
    if (!panZoom.wasLastInputDrag()) onOpenGame(gameId);
  }

  return (
    <>
      <WheelArea onWheel={panZoom.applyWheel}>
        <GestureDetector gesture={panZoom.gesture}>
          <View collapsable={false} style={styles.fill}>
            <Animated.View style={[styles.tree, panZoom.treeStyle]}>
              <Connectors sport={sport} />
              {ROUNDS.map(({ number, label, accent }) => (
                <Pill
                  key={number}
                  label={label}
                  accent={accent}
                  style={[getCellStyle(getHeadingOrigin(number)), styles.heading]}
                />
              ))}
              {nodes.map((node) => (
                <NodeCard
                  key={node.id}
                  sport={sport}
                  node={node}
                  getTeam={getTeam}
                  onOpenGame={openTappedGame}
                  onFocus={() => panZoom.revealPoint(getNodeCenter(node))}
                  style={getCellStyle(getNodeOrigin(node))}
                />
              ))}
              <ChampionCard
                season={season}
                champion={championId ? getTeam(championId) : null}
                style={getCellStyle(CHAMPION_ORIGIN)}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </WheelArea>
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
          viewport={{ width: viewport.width, height: viewport.height }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tree: { position: "absolute", ...TREE_SIZE, transformOrigin: "top left" },
  heading: { justifyContent: "center", paddingVertical: 9 },
});
