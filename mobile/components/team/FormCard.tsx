import { formatRecord } from "@chalkline/core/format/teamRecord";
import { summarizeFinals } from "@chalkline/core/games/teamScore";
import { SITES } from "@chalkline/core/rankings/sites";
import type { TeamDetail } from "@chalkline/core/schemas/teams";
import { listHonors } from "@chalkline/core/teams/honors";
import { countSiteRecord } from "@chalkline/core/teams/teamSchedule";
import { StyleSheet, View } from "react-native";

import { StatFigure } from "@/components/stats/StatFigure";
import { FormStrip } from "@/components/stats/FormStrip";
import { RaceLinks } from "@/components/team/RaceLinks";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { SPACING } from "@/constants/layout";

const SITE_LABELS = { home: "Home", away: "Away", neutral: "Neutral" };
const HONOR_ICONS = { poll: "ribbon", streak: "flame" } as const;

/** Records by site, recent form and honours. Renders nothing before the team's first final. */
export function FormCard({ detail }: { detail: TeamDetail }) {
  const { team, schedule, results } = detail;
  if (results.length === 0) return null;

  const { outcomes, record } = summarizeFinals(results, team.id);
  const honors = listHonors(detail);
  return (
    <Card isFlush>
      <View style={styles.form}>
        <View style={styles.records}>
          {SITES.map((site) => (
            <StatFigure
              key={site}
              label={SITE_LABELS[site]}
              value={formatRecord(countSiteRecord(schedule, team.id, site))}
              variant="cardTitle"
            />
          ))}
          <StatFigure
            label={`Last ${results.length}`}
            value={formatRecord(record)}
            variant="cardTitle"
          />
        </View>
        <FormStrip outcomes={outcomes} />
        {honors.length > 0 && (
          <View style={styles.honors}>
            {honors.map(({ kind, label }) => (
              <Pill key={kind} label={label} icon={HONOR_ICONS[kind]} accent="amber" />
            ))}
          </View>
        )}
      </View>
      {team.divisionOne && <RaceLinks detail={detail} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  form: { gap: 10, padding: SPACING.medium },
  records: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-around" },
  honors: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 6 },
});
