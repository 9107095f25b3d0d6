import type { LinkedSpan, LinkTarget } from "@chalkline/core/recaps/linkNames";
import { useNavigation } from "@react-navigation/native";
import { Text as NativeText } from "react-native";

import { useTheme } from "@/hooks/useTheme";

/** Inline text whose names open their pages. It takes its font from the enclosing `Text`. */
export function LinkedNames({ spans }: { spans: LinkedSpan[] }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  function openPage({ type, id }: LinkTarget) {
    if (type === "player") navigation.navigate("Player", { playerId: id });
    else navigation.navigate("Team", { teamId: id });
  }
  return spans.map(({ text, target }, index) =>
    target ? (
      <NativeText
        key={index}
        role="link"
        onPress={() => openPage(target)}
        style={{ color: colors.primary, fontWeight: "700" }}
      >
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}
