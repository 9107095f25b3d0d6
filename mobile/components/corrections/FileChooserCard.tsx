import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";

interface FileChooserCardProps {
  title: string;
  hint: string;
  onPress: () => void;
}

export function FileChooserCard({ title, hint, onPress }: FileChooserCardProps) {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={styles.chooser}>
      <IconTile icon="cloud-upload" size={56} />
      <Text variant="cardTitle" color="primary" style={styles.centered}>
        {title}
      </Text>
      <Text variant="small" color="secondary" style={styles.centered}>
        {hint}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chooser: {
    alignItems: "center",
    padding: SPACING.section,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.outline,
  },
  centered: { textAlign: "center" },
}));
