import type { TeamDetail } from "@chalkline/core/schemas/teams";
import { StyleSheet, View } from "react-native";

import { SeasonFinish } from "@/components/bracket/SeasonFinish";
import { TeamLeaders } from "@/components/leaders/TeamLeaders";
import { CurrentGameCard } from "@/components/team/CurrentGameCard";
import { FormCard } from "@/components/team/FormCard";
import { RecordNotice } from "@/components/team/RecordNotice";
import { TeamHeader } from "@/components/team/TeamHeader";
import { SPACING } from "@/constants/layout";

/** What a team's page shows above its tabs, or beside them in a wide window. */
export function TeamOverview({ detail }: { detail: TeamDetail }) {
  const { team, season, recordDifference } = detail;
  return (
    <View style={styles.overview}>
      <TeamHeader detail={detail} />
      <CurrentGameCard detail={detail} />
      <SeasonFinish sport={team.sport} season={season} teamId={team.id} />
      <FormCard detail={detail} />
      {recordDifference && <RecordNotice {...recordDifference} />}
      <TeamLeaders teamId={team.id} season={season} />
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: SPACING.gap } });
