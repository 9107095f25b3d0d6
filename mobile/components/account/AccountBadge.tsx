import { StyleSheet, View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { Avatar } from "@/components/account/Avatar";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from "@/constants/layout";
import { BRAND } from "@/constants/theme";
import { useCurrentUser } from "@/hooks/useCurrentUser";

/** For a navy background: the user's avatar, which opens Settings, or a guest's "Sign in". */
export function AccountBadge() {
  const user = useCurrentUser();
  return (
    <Touchable
      aria-label={user ? "Your account" : "Sign in"}
      feedback="shrink"
      link={buildLink(user ? "Settings" : "SignIn")}
      style={styles.target}
    >
      {user ? (
        <Avatar email={user.email} size={34} />
      ) : (
        <View style={styles.pill}>
          <Text
            variant="smallLabel"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.label}
          >
            Sign in
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADII.pill,
    backgroundColor: BRAND.onNavy,
  },
  label: { color: BRAND.navy },
});
