import { formatCount, formatOuts } from "@chalkline/core/games/gameStatus";
import type { Game } from "@chalkline/core/schemas/games";
import type { LiveGame } from "@chalkline/core/schemas/liveGame";
import { StyleSheet, View } from "react-native";

import {
  BASE_POSITIONS,
  INFIELD_HEIGHT,
  InfieldDrawing,
} from "@/components/game/live/InfieldDrawing";
import { RunnerTag } from "@/components/game/live/RunnerTag";
import { OutDots } from "@/components/game/OutDots";
import { Text, type TextProps } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE, SPACING } from "@/constants/layout";
import { BRAND, FIELD } from "@/constants/theme";

function FieldText(props: TextProps) {
  return <Text {...props} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.text} />;
}

/** The infield with its runners, the count and the outs, as far as they are known. */
export function Situation({ game, runners = [] }: { game: Game; runners?: LiveGame["runners"] }) {
  const { bases, outs } = game;
  const count = formatCount(game);
  if (count === null && bases === null && outs === null) return null;
  return (
    <View style={[styles.field, bases && { height: INFIELD_HEIGHT }]}>
      {bases && <InfieldDrawing sport={game.sport} bases={bases} />}
      <View style={styles.figures}>
        {count !== null && (
          <View style={styles.figure}>
            <FieldText variant="figure">{count}</FieldText>
            <FieldText variant="caption">Count</FieldText>
          </View>
        )}
        {outs !== null && (
          <View style={[styles.figure, styles.outs]}>
            <OutDots outs={outs} size={14} color={BRAND.white} />
            <FieldText variant="caption">{formatOuts(outs)}</FieldText>
          </View>
        )}
      </View>
      {BASE_POSITIONS.map((base, index) => {
        const runner = bases?.[index] && runners[index];
        return runner && <RunnerTag key={base.name} runner={runner} base={base} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: "flex-end", backgroundColor: FIELD.foulGrass },
  figures: {
    width: "100%",
    maxWidth: 400,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "flex-end",
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
  },
  figure: { minWidth: 54, alignItems: "center" },
  outs: { marginLeft: "auto", gap: 6 },
  text: { color: BRAND.white },
});
