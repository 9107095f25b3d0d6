import type { Site } from "@chalkline/core/schemas/tournament";
import { View } from "react-native";

import { SiteCard } from "@/components/bracket/SiteCard";
import type { SiteGroup } from "@/components/bracket/siteGroups";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";
import type { GetTeam } from "@/hooks/useTeams";
import { createThemedStyles } from "@/hooks/useTheme";

interface SiteGridProps {
  groups: SiteGroup[];
  getTeam: GetTeam;
}

function describePairing({ teamIds, winnerId, name }: Site, getTeam: GetTeam): string {
  if (winnerId) return `${getTeam(winnerId).short} won the ${name}`;
  if (teamIds.length < 2) return "The winners meet in a super regional";
  return `Super regional: ${teamIds.map((teamId) => getTeam(teamId).short).join(" vs ")}`;
}

export function SiteGrid({ groups, getTeam }: SiteGridProps) {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  return (
    <View style={styles.grid}>
      {groups.map(({ sites, superRegional }) => (
        <View key={sites[0]?.id} style={isWide ? styles.halfCell : styles.fullCell}>
          <View style={styles.cards}>
            {sites.map((site) => (
              <SiteCard key={site.id} site={site} getTeam={getTeam} />
            ))}
          </View>
          {superRegional && (
            <>
              <View style={styles.connector} />
              <Text variant="meta" color="secondary" style={styles.pairing}>
                {describePairing(superRegional, getTeam)}
              </Text>
            </>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: SPACING.gutter,
  },
  fullCell: { width: "100%" },
  halfCell: { width: "49%" },
  cards: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gap },
  connector: {
    width: "50%",
    height: 10,
    alignSelf: "center",
    borderWidth: 2,
    borderTopWidth: 0,
    borderBottomLeftRadius: SPACING.gap,
    borderBottomRightRadius: SPACING.gap,
    borderColor: colors.outline,
    opacity: 0.5,
  },
  pairing: { marginTop: SPACING.tight, textAlign: "center" },
}));
