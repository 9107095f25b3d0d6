import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, Text, View } from "react-native";

import { RADII } from "@/constants/layout";
import { BRAND } from "@/constants/theme";

/** The first letter of `email` inside a ring of the brand's gradient. Decorative. */
export function Avatar({ email, size }: { email: string; size: number }) {
  return (
    <LinearGradient
      aria-hidden
      colors={BRAND.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.center}>
        <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.42 }]}>
          {email.charAt(0).toUpperCase()}
        </Text>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2, borderRadius: RADII.pill },
  center: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: BRAND.navyLight,
  },
  initial: { color: BRAND.onNavy, fontWeight: "800" },
});
