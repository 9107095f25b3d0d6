import type { Sport } from "@chalkline/core/games/sports";
import type { Player } from "@chalkline/core/schemas/players";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { buildLink } from "@/app/screenLink";
import type { PlayerSeason } from "@/components/player/usePlayerSeason";
import { PlayerSheet } from "@/components/search/PlayerSheet";
import { SeasonPicker } from "@/components/stats/SeasonPicker";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/layout";
import { useTeams } from "@/hooks/useTeams";
import { joinDetails } from "@/utils/joinDetails";
import { buildRoundel } from "@/utils/roundel";

interface CompareSideProps {
  side: PlayerSeason;
  sport: Sport;
  onSelectPlayer: (playerId: string) => void;
  onSelectSeason: (season: number) => void;
}

/** One of two compared players, with controls that change the player and the season. */
export function CompareSide({ side, sport, onSelectPlayer, onSelectSeason }: CompareSideProps) {
  const { getTeam } = useTeams(sport);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { player, seasons, season, mainLine } = side;

  function renderPlayer({ id, name, position, teamId }: Player) {
    const team = getTeam(mainLine?.teamId ?? teamId);
    const { backgroundColor, textColor: color } = buildRoundel(team);
    return (
      <>
        <Touchable
          link={buildLink("Player", { playerId: id, season })}
          style={[styles.banner, { backgroundColor }]}
        >
          <TeamMark team={team} size={56} />
          <Text variant="cardTitle" style={[styles.label, { color }]}>
            {name}
          </Text>
          <Text variant="meta" style={[styles.label, { color }]}>
            {joinDetails(team.short, position)}
          </Text>
        </Touchable>
        <View style={styles.controls}>
          {season !== undefined && (
            <SeasonPicker seasons={seasons} value={season} onSelect={onSelectSeason} />
          )}
          <IconButton
            icon="search"
            label={`Replace ${name}`}
            color="primary"
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      </>
    );
  }

  return (
    <Card isFlush style={styles.card}>
      {player ? (
        renderPlayer(player)
      ) : (
        <Touchable onPress={() => setIsSheetOpen(true)} style={[styles.banner, styles.placeholder]}>
          <Icon name="add-circle-outline" size={56} color="primary" />
          <Text variant="label" color="primary" style={styles.label}>
            Choose a player
          </Text>
        </Touchable>
      )}
      {isSheetOpen && (
        <PlayerSheet
          title="Choose a player"
          sport={sport}
          onSelect={onSelectPlayer}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, borderRadius: RADII.group },
  banner: {
    flexGrow: 1,
    alignItems: "center",
    gap: SPACING.tight,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.gutter,
  },
  placeholder: { justifyContent: "center" },
  label: { textAlign: "center" },
  controls: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    paddingVertical: 2,
  },
});
