import { getTeamSport, type Sport } from "@chalkline/core/games/sports";
import { getPrimaryCategory, type StatCategory } from "@chalkline/core/stats/playerRole";
import { View } from "react-native";

import type { ScreenProps } from "@/app/routes";
import { CompareSide } from "@/components/compare/CompareSide";
import { type ComparedPlayer, CompareTable } from "@/components/compare/CompareTable";
import { type PlayerSeason, usePlayerSeason } from "@/components/player/usePlayerSeason";
import { CATEGORY_OPTIONS, parseCategory } from "@/components/stats/categories";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { Segments } from "@/components/ui/Segments";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";

const BADGE_SIZE = 40;

function findComparedPlayer(
  { player, mainLine, statsQuery }: PlayerSeason,
  category: StatCategory,
): ComparedPlayer | undefined {
  return (
    player &&
    mainLine && { name: player.name, line: mainLine[category], stats: statsQuery.currentData }
  );
}

export function CompareScreen({ navigation, route: { params } }: ScreenProps<"Compare">) {
  const styles = useStyles();
  const left = usePlayerSeason(params.playerId, params.season);
  const right = usePlayerSeason(params.otherId, params.otherSeason ?? left.season);
  const category =
    parseCategory(params.tab) ?? getPrimaryCategory(left.player?.position ?? null, left.mainLine);

  function renderComparison(sport: Sport) {
    const first = findComparedPlayer(left, category);
    const second = findComparedPlayer(right, category);
    return (
      <>
        <Segments
          label="Statistics"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={(tab) => navigation.setParams({ tab })}
        />
        {first && second && first.line.G + second.line.G > 0 ? (
          <CompareTable players={[first, second]} sport={sport} category={category} />
        ) : (
          <EmptyState
            icon="stats-chart-outline"
            title={`No ${category} stats`}
            message="Try another tab, season or player."
          />
        )}
      </>
    );
  }

  function renderContent(sport: Sport) {
    return (
      <>
        <View style={styles.sides}>
          <CompareSide
            side={left}
            sport={sport}
            onSelectPlayer={(playerId) => navigation.setParams({ playerId })}
            onSelectSeason={(season) => navigation.setParams({ season, otherSeason: right.season })}
          />
          <CompareSide
            side={right}
            sport={sport}
            onSelectPlayer={(otherId) => navigation.setParams({ otherId, otherSeason: undefined })}
            onSelectSeason={(otherSeason) => navigation.setParams({ otherSeason })}
          />
          <View aria-hidden style={styles.badge}>
            <Text variant="caption" color="card" allowFontScaling={false}>
              vs
            </Text>
          </View>
        </View>
        {params.otherId === undefined ? (
          <EmptyState
            icon="swap-horizontal"
            title="Side by side"
            message="Choose a second player to compare two seasons, stat by stat."
          />
        ) : (
          <QueryContent query={right.query}>{() => renderComparison(sport)}</QueryContent>
        )}
      </>
    );
  }

  return (
    <Screen title="Compare" query={left.query}>
      <QueryContent query={left.query}>
        {({ player }) => renderContent(getTeamSport(player.teamId))}
      </QueryContent>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sides: { flexDirection: "row", gap: SPACING.gap },
  badge: {
    position: "absolute",
    top: SPACING.section,
    left: "50%",
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    marginLeft: -BADGE_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 3,
    borderColor: colors.page,
    borderRadius: RADII.pill,
    backgroundColor: colors.text,
    pointerEvents: "none",
  },
}));
