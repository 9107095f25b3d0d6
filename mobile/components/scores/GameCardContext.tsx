import { formatContextLine } from "@chalkline/core/games/contextLine";
import type { GameContext } from "@chalkline/core/games/gameContext";
import { GAME_FLAG_LABELS, type GameFlag } from "@chalkline/core/games/gameFlags";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE, SPACING } from "@/constants/layout";
import type { AccentName } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";

const AVERAGE_CHARACTER_WIDTH = 5.9;
/** The room that a flag's icon and margin take, in characters. */
const FLAG_PADDING_LENGTH = 5;

const FLAG_APPEARANCES: Record<GameFlag, { accent: AccentName; icon: IconName }> = {
  close: { accent: "amber", icon: "flame" },
  upsetAlert: { accent: "violet", icon: "flash" },
  upset: { accent: "violet", icon: "flash" },
};

/** The number of characters that fit on the context line of a card. */
export function getMaxContextLength(cardWidth: number, fontScale: number): number {
  const characterWidth = AVERAGE_CHARACTER_WIDTH * Math.min(fontScale, MAX_COMPACT_FONT_SCALE);
  return Math.floor((cardWidth - 2 * SPACING.medium) / characterWidth);
}

function Flag({ flag }: { flag: GameFlag }) {
  const styles = useStyles();
  const { accent, icon } = FLAG_APPEARANCES[flag];
  const { color } = useTheme().accents[accent];
  return (
    <>
      <Icon name={icon} size={13} style={{ color }} />
      <Text
        variant="meta"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[styles.flag, { color }]}
      >
        {GAME_FLAG_LABELS[flag]}
      </Text>
    </>
  );
}

interface GameCardContextProps {
  context: GameContext;
  notes: string;
  flag: GameFlag | null;
  maxLength: number;
}

/** Always one line high, so that a flag or a phrase that arrives moves no card. */
export function GameCardContext({ context, notes, flag, maxLength }: GameCardContextProps) {
  const styles = useStyles();
  const { accents } = useTheme();
  const tint = flag && accents[FLAG_APPEARANCES[flag].accent].tint;
  const flagLength = flag ? GAME_FLAG_LABELS[flag].length + FLAG_PADDING_LENGTH : 0;
  return (
    <View style={[styles.line, tint !== null && { backgroundColor: tint, borderTopColor: tint }]}>
      {flag && <Flag flag={flag} />}
      <Text
        variant="meta"
        color="secondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {formatContextLine({ ...context, notes }, maxLength - flagLength)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    height: 28,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.medium,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    pointerEvents: "none",
  },
  flag: { marginLeft: 3, marginRight: SPACING.gap, fontWeight: "800" },
  text: { flex: 1 },
}));
