import { formatShortDate } from "@chalkline/core/format/dates";
import {
  formatStatusOnDate,
  getStatusNote,
  hasScoreToShow,
} from "@chalkline/core/games/gameStatus";
import { formatResult, getTeamScore } from "@chalkline/core/games/teamScore";
import type { Game } from "@chalkline/core/schemas/games";
import { View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { BRAND, type ColorName } from "@/constants/theme";
import { useToday } from "@/hooks/useClock";
import { createThemedStyles } from "@/hooks/useTheme";

const RESULT_COLORS: Record<string, ColorName> = { W: "win", L: "loss" };

interface SeriesGamesProps {
  games: Game[];
  /** The team from whose side the scores are told. */
  teamId: string;
  /** Names the matchup for screen readers. */
  label: string;
}

/** A tile for each game of a series, with its date and its result, live score or start time. */
export function SeriesGames({ games, teamId, label }: SeriesGamesProps) {
  const styles = useStyles();
  const today = useToday();

  function renderTile(game: Game) {
    const isLive = game.status === "live";
    const score = getTeamScore(game, teamId);
    const result = formatResult(score);
    const status = formatStatusOnDate(game, today);
    const hasScore = hasScoreToShow(game) && score.teamRuns !== null && score.opponentRuns !== null;
    const value = result ?? (hasScore ? `${score.teamRuns}–${score.opponentRuns}` : status);
    const date = game.date === today ? "Today" : formatShortDate(game.date);
    const caption = isLive && hasScore ? status : date;
    const note = getStatusNote(game);
    const textProps = {
      maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
      style: [styles.text, isLive && styles.liveText],
    };
    return (
      <Touchable
        key={game.id}
        aria-label={[label, caption, value, note].filter(Boolean).join(" ")}
        link={buildLink("Game", { gameId: game.id })}
        style={[styles.tile, isLive && styles.liveTile]}
      >
        <Text variant="meta" color="secondary" {...textProps}>
          {caption}
        </Text>
        <Text variant="smallLabel" color={RESULT_COLORS[result?.charAt(0) ?? ""]} {...textProps}>
          {value}
        </Text>
        {note && (
          <Text variant="meta" color="secondary" {...textProps}>
            {note}
          </Text>
        )}
      </Touchable>
    );
  }

  return <View style={styles.tiles}>{games.map(renderTile)}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.tight },
  tile: {
    flexGrow: 1,
    flexBasis: 78,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingVertical: SPACING.tight,
    borderRadius: 10,
    backgroundColor: colors.inset,
  },
  liveTile: { backgroundColor: BRAND.live },
  text: { textAlign: "center" },
  liveText: { color: BRAND.white },
}));
