import { formatContextLine } from "@chalkline/core/games/contextLine";
import { buildGameContext } from "@chalkline/core/games/gameContext";
import type { Game } from "@chalkline/core/schemas/games";
import { getNodeSiteId } from "@chalkline/core/tournaments/siteIds";
import { formatRelativeDate } from "@chalkline/core/format/dates";
import { StyleSheet, View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { BRAND } from "@/constants/theme";
import { useToday } from "@/hooks/useClock";
import { useGameNotes } from "@/hooks/useGameNotes";
import { useAppSelector } from "@/hooks/useStore";
import { useTeams } from "@/hooks/useTeams";
import { selectIsDoubleheader } from "@/slices/latestGames";
import { joinDetails } from "@/utils/joinDetails";

interface GameSettingProps {
  game: Game;
  venue: string | null | undefined;
  /** Leaves out the stakes, which the banner of a title already states. */
  hasTitleBanner: boolean;
}

/** The series and stakes, above the date, venue and network. In a tournament it opens the bracket. */
export function GameSetting({ game, venue, hasTitleBanner }: GameSettingProps) {
  const isDoubleheader = useAppSelector((state) => selectIsDoubleheader(state, game));
  const notes = useGameNotes(game, isDoubleheader);
  const { event, conference, stakes, series } = buildGameContext(
    game,
    useTeams(game.sport, game.season),
  );
  const context = formatContextLine({
    notes,
    event,
    conference,
    series,
    stakes: hasTitleBanner ? null : stakes,
  });
  const date = formatRelativeDate(game.date, useToday());
  const lines = (
    <View style={styles.lines}>
      {context !== "" && (
        <Text variant="smallLabel" style={styles.context}>
          {context}
        </Text>
      )}
      <Text variant="meta" style={styles.details}>
        {joinDetails(date, venue, game.status === "live" && game.network)}
      </Text>
    </View>
  );

  const { bracketNodeId } = game;
  if (bracketNodeId === null) return lines;
  return (
    <Touchable
      accessibilityHint="Opens the bracket"
      link={buildLink("BracketSite", { siteId: getNodeSiteId(bracketNodeId) })}
      style={styles.link}
    >
      {lines}
      <Icon name="chevron-forward" size={16} style={styles.context} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  lines: { flexShrink: 1 },
  link: {
    maxWidth: "100%",
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.tight,
  },
  context: { color: BRAND.gold, textAlign: "center" },
  details: { color: BRAND.onNavySecondary, textAlign: "center" },
});
