import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SectionHeader } from "@/components/ui/SectionHeader";
import { SPACING } from "@/constants/layout";

type SectionProps = ComponentProps<typeof SectionHeader> & { children: ReactNode };

export function Section({ children, ...headerProps }: SectionProps) {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.gap } });
