import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Logo } from "@/components/ui/Logo";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";

const LOGO_SIZE = 64;

interface FormCardProps {
  title: string;
  message: ReactNode;
  /** Replaces the logo. */
  emblem?: ComponentProps<typeof IconTile>;
  /** Shown under the card. */
  footer?: ReactNode;
  children: ReactNode;
}

/** One step of a short form: a centred card under the logo. */
export function FormCard({ title, message, emblem, footer, children }: FormCardProps) {
  return (
    <View style={styles.frame}>
      <View style={styles.spaceAbove} />
      <View style={styles.logo}>
        {emblem ? <IconTile {...emblem} size={LOGO_SIZE} /> : <Logo size={LOGO_SIZE} />}
      </View>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Text role="heading" variant="section" style={styles.centered}>
            {title}
          </Text>
          <Text color="secondary" style={styles.centered}>
            {message}
          </Text>
        </View>
        {children}
      </Card>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

export function FormCardSkeleton() {
  return (
    <Skeleton style={styles.frame}>
      <View style={styles.spaceAbove} />
      <SkeletonBlock height={360} radius={RADII.sheet} />
      <View style={styles.footer} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, width: "100%", maxWidth: 400, alignSelf: "center" },
  spaceAbove: { flexGrow: 1 },
  logo: { alignSelf: "center", marginBottom: -LOGO_SIZE / 2, zIndex: 1 },
  card: {
    padding: 19,
    paddingTop: LOGO_SIZE / 2 + SPACING.gutter,
    gap: SPACING.gutter,
    borderRadius: RADII.sheet,
  },
  heading: { gap: SPACING.tight },
  centered: { textAlign: "center" },
  footer: { flexGrow: 2, alignItems: "center", paddingTop: SPACING.gap },
});
