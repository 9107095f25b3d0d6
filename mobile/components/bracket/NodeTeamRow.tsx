import { getWinningSide, hasScoreToShow } from "@chalkline/core/games/gameStatus";
import type { Game } from "@chalkline/core/schemas/games";
import type { Team } from "@chalkline/core/schemas/teams";
import { View } from "react-native";

import { SeedPrefix } from "@/components/bracket/SeedPrefix";
import { Score } from "@/components/scores/Score";
import { Icon } from "@/components/ui/Icon";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";

const MARK_SIZE = 28;

interface NodeTeamRowProps {
  team: Team;
  seed: number | null;
  game: Game | null;
}

export function NodeTeamRow({ team, seed, game }: NodeTeamRowProps) {
  const styles = useStyles();
  const side = game?.homeId === team.id ? "home" : "away";
  const winningSide = game && getWinningSide(game);
  const hasWon = winningSide === side;
  const decidedColor = hasWon ? "win" : "secondary";
  const textProps = {
    color: winningSide ? decidedColor : "text",
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  } as const;
  return (
    <View style={styles.row}>
      <TeamMark team={team} size={MARK_SIZE} />
      <Text
        {...textProps}
        variant="label"
        numberOfLines={1}
        style={[styles.name, hasWon && styles.winner]}
      >
        <SeedPrefix seed={seed} />
        {team.short}
      </Text>
      {hasWon && <Icon name="caret-forward" size={12} color="win" />}
      {game && hasScoreToShow(game) && (
        <Score
          {...textProps}
          variant="section"
          gameId={game.id}
          runs={side === "home" ? game.homeRuns : game.awayRuns}
        />
      )}
    </View>
  );
}

export function UndecidedTeamRow({ label }: { label: string | null | undefined }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.emptyMark} />
      <Text
        variant="small"
        color="secondary"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.undecided}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  name: { flex: 1 },
  winner: { fontWeight: "800" },
  undecided: { flex: 1, fontStyle: "italic" },
  emptyMark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: MARK_SIZE / 2,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.outline,
  },
}));
