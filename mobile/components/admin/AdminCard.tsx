import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { PressProps } from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/layout";

interface AdminCardProps extends PressProps {
  title: string;
  subtitle?: string;
  /** A mark, an icon tile or a thumbnail. */
  leading?: ReactNode;
  /** A `StatusPill`. It moves below the title where the card is narrow. */
  status?: ReactNode;
  /** Makes the card a button, so `children` must then hold no controls. */
  children?: ReactNode;
}

export function AdminCard({
  title,
  subtitle,
  leading,
  status,
  link,
  onPress,
  children,
}: AdminCardProps) {
  return (
    <Card link={link} onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        {leading}
        <View style={styles.heading}>
          <View style={styles.titles}>
            <Text variant="label" style={styles.title}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="small" color="secondary">
                {subtitle}
              </Text>
            )}
          </View>
          {status}
        </View>
        {(link ?? onPress) && <Icon name="chevron-forward" size={18} color="secondary" />}
      </View>
      {children}
    </Card>
  );
}

/** Stacks cards more closely than a screen spaces its sections. */
export function AdminCardList({ children }: { children: ReactNode }) {
  return <View style={styles.list}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.medium, borderRadius: RADII.control },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.medium },
  heading: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 180, gap: 2 },
  title: { fontWeight: "700" },
  list: { gap: SPACING.gap },
});
