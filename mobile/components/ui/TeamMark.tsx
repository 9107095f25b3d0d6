import type { Team } from "@chalkline/core/schemas/teams";
import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";

import { RADII } from "@/constants/layout";
import { BRAND } from "@/constants/theme";
import { resolveServerUrl } from "@/services/httpClient";
import { buildRoundel, type RoundelTeam } from "@/utils/roundel";

interface TeamMarkProps {
  team: RoundelTeam & Pick<Team, "logoUrl">;
  size?: number;
}

/** The font size of the initials as a share of the mark's size, by their length. */
const INITIALS_SCALES = [0.46, 0.46, 0.38, 0.3, 0.245];

/** The team's logo or, without one, a roundel in its colours. Decorative: show the name beside it. */
export function TeamMark({ team, size = 32 }: TeamMarkProps) {
  const [failedLogoUrl, setFailedLogoUrl] = useState<string | null>(null);
  const { logoUrl } = team;
  const frame = { width: size, height: size };

  if (logoUrl !== null && logoUrl !== failedLogoUrl) {
    return (
      <View aria-hidden style={[styles.mark, styles.logoBackground, frame]}>
        <Image
          source={resolveServerUrl(logoUrl)}
          recyclingKey={logoUrl}
          accessibilityLabel=""
          contentFit="contain"
          onError={() => setFailedLogoUrl(logoUrl)}
          style={styles.logo}
        />
      </View>
    );
  }

  const { initials, backgroundColor, borderColor, textColor } = buildRoundel(team);
  const fontSize = size * (INITIALS_SCALES[initials.length] ?? 0);
  const border = { borderColor, borderWidth: Math.max(1.5, size / 22) };
  return (
    <View aria-hidden style={[styles.mark, frame, border, { backgroundColor }]}>
      <Text allowFontScaling={false} style={[styles.initials, { fontSize, color: textColor }]}>
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { borderRadius: RADII.pill, alignItems: "center", justifyContent: "center" },
  // Logos are drawn for white paper, and many vanish on a dark card.
  logoBackground: { backgroundColor: BRAND.white },
  logo: { width: "78%", height: "78%" },
  initials: { width: "140%", textAlign: "center", fontWeight: "900", letterSpacing: -0.2 },
});
