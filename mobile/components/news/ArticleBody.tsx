import { parseArticleBody, type TextSpan } from "@chalkline/core/format/articleBody";
import { memo } from "react";
import { Text as NativeText, StyleSheet } from "react-native";

import { getLinkProps } from "@/components/news/linkProps";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

const HEADING_VARIANTS = { heading: "section", subheading: "cardTitle" } as const;

function Span({ span: { text, isBold, isItalic, href } }: { span: TextSpan }) {
  const { colors } = useTheme();
  const style = [isBold && styles.bold, isItalic && styles.italic];
  if (!href) return <NativeText style={style}>{text}</NativeText>;
  return (
    <NativeText {...getLinkProps(href)} style={[style, styles.link, { color: colors.primary }]}>
      {text}
    </NativeText>
  );
}

export const ArticleBody = memo(function ArticleBody({ body }: { body: string }) {
  return parseArticleBody(body).map(({ type, spans }, blockIndex) => {
    const children = spans.map((span, index) => <Span key={index} span={span} />);
    return type === "paragraph" ? (
      <Text key={blockIndex} selectable style={styles.paragraph}>
        {children}
      </Text>
    ) : (
      <Text key={blockIndex} role="heading" variant={HEADING_VARIANTS[type]} style={styles.heading}>
        {children}
      </Text>
    );
  });
});

const styles = StyleSheet.create({
  paragraph: { fontSize: 16, lineHeight: 26 },
  heading: { marginTop: SPACING.gap, marginBottom: -SPACING.tight },
  bold: { fontWeight: "700" },
  italic: { fontStyle: "italic" },
  link: { textDecorationLine: "underline" },
});
