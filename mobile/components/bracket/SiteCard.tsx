import type { Site } from "@chalkline/core/schemas/tournament";
import { findCurrentNode } from "@chalkline/core/tournaments/progress";
import { useWindowDimensions, View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { formatNodeStatus, listUndecidedEntrants } from "@/components/bracket/labels";
import { describeSiteTeam, SiteTeamRow } from "@/components/bracket/SiteTeamRow";
import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE, SPACING } from "@/constants/layout";
import { type AccentName, BRAND } from "@/constants/theme";
import type { GetTeam } from "@/hooks/useTeams";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";

interface SiteCardProps {
  site: Site;
  getTeam: GetTeam;
}

function describeStatus(
  site: Site,
  getTeam: GetTeam,
): { label: string; icon: IconName; accent: AccentName } {
  if (site.winnerId)
    return { label: `${getTeam(site.winnerId).short} advances`, icon: "trophy", accent: "green" };
  const node = findCurrentNode(site.nodes);
  if (!node?.game)
    return { label: `Game ${node?.slot ?? 1} · TBA`, icon: "time-outline", accent: "slate" };
  return node.game.status === "live"
    ? { label: `Live · ${formatNodeStatus(node)}`, icon: "radio", accent: "amber" }
    : { label: formatNodeStatus(node), icon: "time-outline", accent: "slate" };
}

/** A regional or a super regional: its teams with their records there, and what happens next. */
export function SiteCard({ site, getTeam }: SiteCardProps) {
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const status = describeStatus(site, getTeam);
  const { color, tint } = useTheme().accents[status.accent];
  const nationalSeed = site.stage === "regional" ? site.nationalSeed : null;
  const placeholders = listUndecidedEntrants(site);
  const descriptions = [
    site.name,
    nationalSeed && `national seed ${nationalSeed}`,
    ...site.teamIds.map((teamId) => describeSiteTeam(site, getTeam(teamId))),
    ...placeholders,
    status.label,
  ];

  return (
    <Card
      isFlush
      aria-label={descriptions.filter(Boolean).join(", ")}
      link={buildLink("BracketSite", { siteId: site.id })}
      style={[
        styles.card,
        { flexBasis: MIN_CARD_WIDTH * Math.max(fontScale, 1) },
        status.accent === "amber" && styles.live,
      ]}
    >
      <View style={styles.header}>
        <Text variant="smallLabel" style={styles.name}>
          {site.name}
        </Text>
        {nationalSeed !== null && (
          <View style={styles.seed}>
            <Text
              variant="caption"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.seedLabel}
            >
              {nationalSeed}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.teams}>
        {site.teamIds.map((teamId) => (
          <SiteTeamRow key={teamId} site={site} team={getTeam(teamId)} />
        ))}
        {placeholders.map((placeholder, index) => (
          <Text key={index} variant="small" color="secondary" style={styles.placeholder}>
            {placeholder}
          </Text>
        ))}
      </View>
      <View style={[styles.footer, { backgroundColor: tint }]}>
        <Icon name={status.icon} size={12} style={{ color }} />
        <Text variant="meta" style={[styles.status, { color }]}>
          {status.label}
        </Text>
      </View>
    </Card>
  );
}

const CARD_PADDING = 10;
/** Two cards share a row where each gets this width, at the normal text size. */
const MIN_CARD_WIDTH = 156;

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexGrow: 1, flexShrink: 1 },
  live: { borderColor: BRAND.gold },
  header: {
    minHeight: 44,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.tight,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 3,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  name: { flex: 1, fontWeight: "800" },
  seed: {
    minWidth: 22,
    minHeight: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 7,
    backgroundColor: BRAND.navyLight,
  },
  seedLabel: { color: BRAND.onNavy, letterSpacing: 0 },
  teams: { flexGrow: 1, paddingHorizontal: CARD_PADDING, paddingVertical: 6 },
  placeholder: { paddingVertical: 6, fontStyle: "italic" },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 7,
  },
  status: { flex: 1, fontWeight: "700" },
}));
