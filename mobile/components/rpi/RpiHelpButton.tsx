import type { Sport } from "@chalkline/core/games/sports";
import { formatQuadrant, QUADRANTS } from "@chalkline/core/rankings/quadrants";
import { useState } from "react";
import { View } from "react-native";

import { describeQuadrant } from "@/components/rpi/describeQuadrant";
import { IconButton } from "@/components/ui/IconButton";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";

const TITLE = "How the RPI works";

const TERMS = [
  { share: "25%", label: "The team’s own record" },
  { share: "50%", label: "Its opponents’ records" },
  { share: "25%", label: "Their opponents’ records" },
];

const SPORT_PARAGRAPHS: Record<Sport, { title: string; text: string }[]> = {
  baseball: [
    {
      title: "Road wins count for more",
      text: "In a team’s own record, a road win or a home loss counts as 1.3 games. A home win or a road loss counts as 0.7.",
    },
    {
      title: "Quadrants: how hard a game was",
      text: QUADRANTS.map(
        (quadrant) =>
          `${formatQuadrant("baseball", quadrant)}: ${describeQuadrant("baseball", quadrant)}`,
      ).join("\n"),
    },
  ],
  softball: [
    {
      title: "Softball’s is an estimate",
      text: "The NCAA adds bonuses for good wins, and does not publish them. Its ranks can differ from ours by a few places.",
    },
    {
      title: "Records by opponent",
      text: `A team’s games are split by the opponent’s RPI rank: ${QUADRANTS.map((quadrant) => formatQuadrant("softball", quadrant)).join(", ")}.`,
    },
  ],
};

const COMMON_PARAGRAPHS = [
  {
    title: "SOS: strength of schedule",
    text: "The two opponents’ parts of the RPI, ranked. #1 has played the hardest schedule.",
  },
  {
    title: "Ours and the NCAA’s",
    text: "We work it out again after every final, from Division I games only. Arrows show the move since last Sunday. A rank marked NCAA is from its latest published table.",
  },
];

/** Opens a sheet that explains the RPI of `sport`. */
export function RpiHelpButton({ sport }: { sport: Sport }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="help-circle-outline"
        size={24}
        label={TITLE}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={TITLE} onClose={() => setIsOpen(false)}>
        <Text>
          The Rating Percentage Index rewards winning, and rewards playing good teams even more. The
          margin of a win never matters.
        </Text>
        <View style={styles.terms}>
          {TERMS.map(({ share, label }) => (
            <View key={label} accessible style={styles.term}>
              <Text variant="figure" color="primary">
                {share}
              </Text>
              <Text variant="meta">{label}</Text>
            </View>
          ))}
        </View>
        {[...SPORT_PARAGRAPHS[sport], ...COMMON_PARAGRAPHS].map(({ title, text }) => (
          <View key={title} style={styles.paragraph}>
            <Text role="heading" variant="label">
              {title}
            </Text>
            <Text variant="small" color="secondary">
              {text}
            </Text>
          </View>
        ))}
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  terms: { flexDirection: "row", gap: SPACING.tight, marginTop: SPACING.tight },
  term: {
    flex: 1,
    gap: 2,
    padding: 10,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
  paragraph: { gap: 2, marginTop: SPACING.gap },
}));
