import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ScreenLink } from "@/app/screenLink";
import { FollowStar } from "@/components/follows/FollowStar";
import { SwipeToUnfollow } from "@/components/follows/SwipeToUnfollow";
import { BadgedName } from "@/components/ui/BadgedName";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import { useFollow } from "@/hooks/useFollow";
import type { NamedFollowTarget } from "@/slices/followQueue";

export const FOLLOW_MARK_SIZE = 44;

interface FollowCardProps {
  target: NamedFollowTarget;
  mark: ReactNode;
  /** Shown after the name. */
  badge: ReactNode;
  details: string;
  link: ScreenLink;
  children?: ReactNode;
}

/** A followed team or player. A left swipe or the star unfollows it. */
export function FollowCard({ target, mark, badge, details, link, children }: FollowCardProps) {
  const { unfollowWithUndo } = useFollow(target);
  return (
    <SwipeToUnfollow onUnfollow={unfollowWithUndo}>
      <Card isFlush>
        <View style={styles.header}>
          <Touchable link={link} style={styles.link}>
            {mark}
            <View style={styles.labels}>
              <BadgedName variant="cardTitle" badge={badge}>
                {target.name}
              </BadgedName>
              <Text variant="small" color="secondary">
                {details}
              </Text>
            </View>
          </Touchable>
          <FollowStar {...target} size={22} />
        </View>
        {children}
      </Card>
    </SwipeToUnfollow>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.tight },
  link: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.medium,
    padding: SPACING.medium,
    paddingRight: 0,
  },
  labels: { flex: 1 },
});
