import { formatOrdinal } from "@chalkline/core/format/innings";
import { describeGamesBack } from "@chalkline/core/rankings/conferenceRace";
import type { TeamDetail } from "@chalkline/core/schemas/teams";
import { View } from "react-native";

import { buildLink, buildStandingsLink, type ScreenLink } from "@/app/screenLink";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import { useDerivedPolling } from "@/hooks/useDerivedPolling";
import { useTeams } from "@/hooks/useTeams";
import { createThemedStyles } from "@/hooks/useTheme";
import { useGetResumeQuery } from "@/slices/rpi";

interface RaceLinkProps {
  title: string;
  hint: string;
  link: ScreenLink;
}

function RaceLink({ title, hint, link }: RaceLinkProps) {
  const styles = useStyles();
  return (
    <Touchable link={link} style={styles.link}>
      <View style={styles.labels}>
        <Text variant="label">{title}</Text>
        <Text variant="meta" color="secondary">
          {hint}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="secondary" />
    </Touchable>
  );
}

/** Where the team stands in its conference and in the RPI. Each opens its full page. */
export function RaceLinks({ detail }: { detail: TeamDetail }) {
  const { team, season, conferencePosition: position } = detail;
  const styles = useStyles();
  const { conferences } = useTeams(team.sport, season);
  const resumeQuery = useGetResumeQuery({ teamId: team.id, season });
  const rating = resumeQuery.currentData?.rating;
  useDerivedPolling(resumeQuery);

  const conference = conferences.find(({ id }) => id === team.conferenceId);
  return (
    <View style={styles.links}>
      {conference && position && (
        <>
          <RaceLink
            title={`${position.isTied ? "T-" : ""}${formatOrdinal(position.rank)} in ${conference.name}`}
            hint={describeGamesBack(position.gamesBack) ?? "Standings"}
            link={buildStandingsLink(conference.id, season)}
          />
          <View style={styles.divider} />
        </>
      )}
      <RaceLink
        title={rating ? `#${rating.rank} in the RPI` : "RPI"}
        hint="Résumé"
        link={buildLink("Resume", { teamId: team.id, season })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  links: { flexDirection: "row", borderTopWidth: 1, borderTopColor: colors.border },
  link: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 10,
    paddingLeft: SPACING.medium,
    paddingRight: SPACING.gap,
  },
  labels: { flex: 1 },
  divider: { width: 1, backgroundColor: colors.border },
}));
