import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FollowStar } from "@/components/follows/FollowStar";
import { BadgedName } from "@/components/ui/BadgedName";
import { Text } from "@/components/ui/Text";
import { type PressProps, Touchable } from "@/components/ui/Touchable";
import { VerifiedCheck } from "@/components/ui/VerifiedCheck";
import { SPACING } from "@/constants/layout";
import type { NamedFollowTarget } from "@/slices/followQueue";

interface FollowableRowProps extends PressProps {
  target: NamedFollowTarget;
  mark: ReactNode;
  details: string;
  isVerified?: boolean;
}

/** A team or player in a list, with its follow star. */
export function FollowableRow({
  target,
  mark,
  details,
  isVerified,
  ...pressProps
}: FollowableRowProps) {
  return (
    <View style={[styles.row, styles.frame]}>
      <Touchable {...pressProps} style={[styles.row, styles.link]}>
        {mark}
        <View style={styles.shrink}>
          <BadgedName variant="label" badge={isVerified && <VerifiedCheck />}>
            {target.name}
          </BadgedName>
          {details !== "" && (
            <Text variant="meta" color="secondary">
              {details}
            </Text>
          )}
        </View>
      </Touchable>
      <FollowStar {...target} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.tight },
  frame: { paddingRight: SPACING.tight },
  link: { flex: 1, gap: SPACING.medium, paddingLeft: SPACING.medium, paddingVertical: 10 },
  shrink: { flexShrink: 1 },
});
