import { describeGame, hasScoreToShow } from "@chalkline/core/games/gameStatus";
import type { BracketNode } from "@chalkline/core/schemas/bracket";
import type { Site } from "@chalkline/core/schemas/tournament";
import { NECESSITY_LABELS } from "@chalkline/core/tournaments/names";
import { findSeed } from "@chalkline/core/tournaments/progress";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { buildLink } from "@/app/screenLink";
import { formatNodeStatus, formatNodeTitle, getRoundAccent } from "@/components/bracket/labels";
import { NODE_HEIGHT } from "@/components/bracket/layout";
import { NodeTeamRow, UndecidedTeamRow } from "@/components/bracket/NodeTeamRow";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_COMPACT_FONT_SCALE, SPACING } from "@/constants/layout";
import { BRAND, SHADOWS } from "@/constants/theme";
import type { GetTeam } from "@/hooks/useTeams";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";

interface NodeCardProps {
  site: Site;
  node: BracketNode;
  /** Replaces the game's number, where the card shows outside its site. */
  title?: string;
  getTeam: GetTeam;
  onFocus?: () => void;
  style?: StyleProp<ViewStyle>;
}

function getNodeNote({ necessity, path }: BracketNode): string | null {
  if (necessity === "if_necessary") return NECESSITY_LABELS.if_necessary;
  return path === "losers" ? "Elimination game" : null;
}

function describeMatchup({ node, getTeam }: NodeCardProps): string {
  const { game, teamIds } = node;
  if (game && hasScoreToShow(game))
    return describeGame(game, getTeam(game.awayId).short, getTeam(game.homeId).short);
  const names = teamIds.map((id, index) => (id ? getTeam(id).short : node.placeholders[index]));
  return `${names.join(" vs ")}, ${formatNodeStatus(node)}`;
}

export function NodeCard(props: NodeCardProps) {
  const { site, node, title = formatNodeTitle(site, node), getTeam, onFocus, style } = props;
  const styles = useStyles();
  const { color } = useTheme().accents[getRoundAccent(site, node.round)];
  const { game } = node;
  const isLive = game?.status === "live";
  const note = getNodeNote(node);

  const cardProps = {
    "aria-label": [title, describeMatchup(props), note].filter(Boolean).join(", "),
    onFocus,
    style: [
      styles.card,
      isLive && styles.live,
      node.necessity === "not_needed" && styles.skipped,
      style,
    ],
  };
  const content = (
    <>
      <View style={[styles.roundEdge, { backgroundColor: isLive ? BRAND.gold : color }]} />
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={{ color }}
          >
            {title}
          </Text>
          {note && (
            <Text variant="meta" color="secondary" maxFontSizeMultiplier={1}>
              {note}
            </Text>
          )}
        </View>
        <Pill
          label={formatNodeStatus(node)}
          accent={isLive ? "amber" : "slate"}
          icon={isLive ? "radio" : undefined}
        />
      </View>
      {node.teamIds.map((teamId, index) =>
        teamId ? (
          <NodeTeamRow
            key={index}
            team={getTeam(teamId)}
            seed={findSeed(site, teamId)}
            game={game}
          />
        ) : (
          <UndecidedTeamRow key={index} label={node.placeholders[index]} />
        ),
      )}
    </>
  );

  return game ? (
    <Touchable
      {...cardProps}
      feedback="shrink"
      link={buildLink("Game", { gameId: game.id, tab: "box" })}
    >
      {content}
    </Touchable>
  ) : (
    <View {...cardProps} accessible role="group" tabIndex={0}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    height: NODE_HEIGHT,
    paddingHorizontal: SPACING.medium,
    paddingTop: 10,
    paddingBottom: SPACING.gap,
    overflow: "hidden",
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  live: { borderColor: BRAND.gold, boxShadow: `0 0 0 2px ${BRAND.gold}` },
  skipped: { borderStyle: "dashed", borderColor: colors.outline, backgroundColor: colors.inset },
  roundEdge: { position: "absolute", top: 0, left: 0, right: 0, height: 4 },
  header: { height: 36, flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  titles: { flex: 1 },
}));
