import { buildTeamId, getTeamSport } from "@chalkline/core/games/sports";
import type { Team } from "@chalkline/core/schemas/teams";

import { StarIcon } from "@/components/follows/StarIcon";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/layout";
import { useFollow } from "@/hooks/useFollow";
import { useFollowedIds } from "@/hooks/useFollowedIds";
import { useTeams } from "@/hooks/useTeams";
import { createThemedStyles } from "@/hooks/useTheme";

/** The id that the school of `teamId` has in the other sport, whether or not it plays it. */
function getOtherSportId(teamId: string): string {
  const sport = getTeamSport(teamId);
  const slug = teamId.slice(buildTeamId(sport, "").length);
  return buildTeamId(sport === "baseball" ? "softball" : "baseball", slug);
}

function Offer({ team }: { team: Team }) {
  const styles = useStyles();
  const name = `${team.short} ${team.sport}`;
  const { toggleFollow } = useFollow({ targetType: "team", targetId: team.id, name });
  return (
    <Touchable hasHaptic onPress={toggleFollow} style={styles.offer}>
      <TeamMark team={team} size={28} />
      <Text variant="label" style={styles.label}>
        Add {name} too
      </Text>
      <StarIcon isFilled={false} size={20} />
    </Touchable>
  );
}

/** Offers the other sport's team of up to `maxCount` schools, the most recently followed first. */
export function OtherSportOffers({ maxCount }: { maxCount: number }) {
  const followedTeamIds = useFollowedIds("team");
  const directories = { baseball: useTeams("baseball"), softball: useTeams("softball") };
  return [...followedTeamIds]
    .reverse()
    .map(getOtherSportId)
    .filter((teamId) => !followedTeamIds.has(teamId))
    .map((teamId) => directories[getTeamSport(teamId)].getTeam(teamId))
    .filter((team) => team.divisionOne)
    .slice(0, maxCount)
    .map((team) => <Offer key={team.id} team={team} />);
}

const useStyles = createThemedStyles(({ colors }) => ({
  offer: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    paddingLeft: SPACING.gap,
    paddingRight: SPACING.medium,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  label: { flex: 1 },
}));
