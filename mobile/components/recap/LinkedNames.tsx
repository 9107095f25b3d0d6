import type { LinkedSpan } from "@chalkline/core/recaps/linkNames";
import { StyleSheet } from "react-native";

import { buildProfileLink } from "@/app/screenLink";
import { TextLink } from "@/components/ui/TextLink";

/** Inline text whose names open their pages. It takes its font from the enclosing `Text`. */
export function LinkedNames({ spans }: { spans: LinkedSpan[] }) {
  return spans.map(({ text, target }, index) =>
    target ? (
      <TextLink key={index} link={buildProfileLink(target)} style={styles.name}>
        {text}
      </TextLink>
    ) : (
      text
    ),
  );
}

const styles = StyleSheet.create({ name: { fontWeight: "700" } });
