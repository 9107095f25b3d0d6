import { formatMonthDay } from "@chalkline/core/format/dates";
import { formatRank } from "@chalkline/core/format/statFormat";
import { formatRecord } from "@chalkline/core/format/teamRecord";
import { SPORT_LABELS } from "@chalkline/core/games/sports";
import { formatRpi } from "@chalkline/core/rankings/rpiFormat";
import type { RpiDates, RpiTeam } from "@chalkline/core/schemas/rpi";
import type { Team } from "@chalkline/core/schemas/teams";
import { StyleSheet, View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { describeMovement } from "@/components/rankings/Movement";
import { ProfileHeader } from "@/components/stats/ProfileHeader";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { joinDetails } from "@/utils/joinDetails";

interface ResumeHeaderProps {
  team: Team;
  rating: RpiTeam;
  dates: RpiDates;
}

export function ResumeHeader({ team, rating, dates }: ResumeHeaderProps) {
  const { id: teamId, sport } = team;
  const { season, throughDate, officialDate } = dates;
  const hasOfficialRank = rating.officialRank !== null && officialDate !== null;
  const stats = [
    { label: "RPI", value: formatRank(rating.rank) },
    { label: "Record", value: formatRecord(rating.record) },
    { label: "SOS", value: formatRank(rating.scheduleRank) },
    ...(hasOfficialRank ? [{ label: "NCAA", value: formatRank(rating.officialRank) }] : []),
  ];
  const notes = [
    throughDate && `Division I games through ${formatMonthDay(throughDate)}.`,
    sport === "softball" && "Our softball RPI is an estimate.",
    hasOfficialRank && `The NCAA’s own rank is through ${formatMonthDay(officialDate)}.`,
  ];

  return (
    <View style={styles.header}>
      <ProfileHeader
        team={team}
        name={team.name}
        caption={`${season} ${SPORT_LABELS[sport]}`}
        details={joinDetails(
          `RPI ${formatRpi(rating.rpi)}`,
          rating.prevRank !== null && describeMovement(rating),
        )}
        stats={stats}
      >
        <Button
          label="Team page"
          variant="secondary"
          link={buildLink("Team", { teamId, season })}
        />
        <Button label="Full RPI" variant="secondary" link={buildLink("Rpi", { sport, season })} />
      </ProfileHeader>
      <Text variant="meta" color="secondary">
        {notes.filter(Boolean).join(" ")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.gap } });
