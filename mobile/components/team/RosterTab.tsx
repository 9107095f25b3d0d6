import { isPitcherPosition } from "@chalkline/core/stats/playerRole";
import type { Player } from "@chalkline/core/schemas/players";
import type { RosterPlayer, TeamDetail } from "@chalkline/core/schemas/teams";
import { View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { FollowableRow } from "@/components/stats/FollowableRow";
import { RowCard } from "@/components/stats/RowCard";
import { Section } from "@/components/stats/Section";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { RADII } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";
import { joinDetails } from "@/utils/joinDetails";

function isPitcher({ position, hasPitched }: RosterPlayer): boolean {
  return hasPitched || isPitcherPosition(position);
}

/** A two-way player is in both groups. */
function isPositionPlayer(player: RosterPlayer): boolean {
  return !isPitcher(player) || (player.hasBatted && !isPitcherPosition(player.position));
}

function JerseyNumber({ number }: Pick<Player, "number">) {
  return (
    <View style={useStyles().number}>
      {number ? (
        <Text variant="label">{number}</Text>
      ) : (
        <Icon name="person" size={16} color="secondary" />
      )}
    </View>
  );
}

export function RosterTab({ detail: { team, season, roster } }: { detail: TeamDetail }) {
  if (roster.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title="No roster yet"
        message={`Players appear here with the first ${team.short} box score of ${season}.`}
      />
    );
  }

  const groups = [
    { title: "Position players", players: roster.filter(isPositionPlayer) },
    { title: "Pitchers", players: roster.filter(isPitcher) },
  ];
  return groups
    .filter(({ players }) => players.length > 0)
    .map(({ title, players }) => (
      <Section key={title} title={title}>
        <RowCard>
          {players.map(({ id, name, number, position, classYear, verified }) => (
            <FollowableRow
              key={id}
              target={{ targetType: "player", targetId: id, name }}
              mark={<JerseyNumber number={number} />}
              details={joinDetails(position, classYear)}
              isVerified={verified}
              link={buildLink("Player", { playerId: id, season })}
            />
          ))}
        </RowCard>
      </Section>
    ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  number: {
    minWidth: 36,
    minHeight: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
}));
