import type { LinkedSpan } from "@chalkline/core/recaps/linkNames";
import type { Recap } from "@chalkline/core/schemas/recaps";
import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";

import { LinkedNames } from "@/components/recap/LinkedNames";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";
import { BRAND } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

const UP_NEXT_PREFIX = /^Up next: /i;

type NameLinker = (paragraph: string) => LinkedSpan[];

function Paragraph({
  text,
  isLead,
  linkNames,
}: {
  text: string;
  isLead: boolean;
  linkNames: NameLinker;
}) {
  const styles = useStyles();
  if (!UP_NEXT_PREFIX.test(text)) {
    return (
      <Text selectable style={[styles.paragraph, isLead && styles.lead]}>
        <LinkedNames spans={linkNames(text)} />
      </Text>
    );
  }
  return (
    <View style={styles.upNext}>
      <IconTile icon="calendar" />
      <View style={styles.upNextText}>
        <Text variant="caption" color="secondary">
          Up next
        </Text>
        <Text selectable>
          <LinkedNames spans={linkNames(text.replace(UP_NEXT_PREFIX, ""))} />
        </Text>
      </View>
    </View>
  );
}

export function RecapStory({ recap, linkNames }: { recap: Recap; linkNames: NameLinker }) {
  const styles = useStyles();
  return (
    <Card isFlush role="article">
      <LinearGradient
        colors={BRAND.gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.stripe}
      />
      <View style={styles.story}>
        <View style={styles.header}>
          <Text role="heading" variant="section">
            {recap.title}
          </Text>
          <Text variant="meta" color="secondary">
            {recap.editedAt
              ? "Edited by the Chalkline desk"
              : "Written automatically from the game’s data"}
          </Text>
        </View>
        {recap.body.split(/\n\s*\n/).map((text, index) => (
          <Paragraph key={index} text={text} isLead={index === 0} linkNames={linkNames} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stripe: { height: 4 },
  story: { padding: SPACING.gutter, gap: 14 },
  header: { gap: 6 },
  paragraph: { fontSize: 16, lineHeight: 25 },
  lead: { fontWeight: "600" },
  upNext: {
    flexDirection: "row",
    gap: SPACING.medium,
    padding: SPACING.medium,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
  upNextText: { flex: 1, gap: 2 },
}));
