import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { StatKey } from "@/components/stats/StatKey";
import { StatToggle } from "@/components/stats/StatToggle";
import { useStatKey } from "@/components/stats/useStatKey";
import { MIN_TOUCH_SIZE } from "@/constants/layout";

interface StatHeadingsProps {
  labels: readonly string[];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A heading row that explains its `labels`. It is one button, as columns are too narrow to tap. */
export function StatHeadings({ labels, style, children }: StatHeadingsProps) {
  const { getToggleProps, keyProps } = useStatKey(labels);
  return (
    <View>
      <StatToggle
        {...getToggleProps()}
        aria-label={`Explain ${labels.join(" ")}`}
        style={[style, styles.row]}
      >
        {children}
      </StatToggle>
      {keyProps && <StatKey {...keyProps} />}
    </View>
  );
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TOUCH_SIZE } });
