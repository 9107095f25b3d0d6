import {
  type ArticleBlock,
  type ListBlock,
  parseArticleBody,
  type TextSpan,
} from "@chalkline/core/format/articleBody";
import { memo } from "react";
import { Text as NativeText, StyleSheet, View } from "react-native";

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

function List({ startNumber, items }: ListBlock) {
  return (
    <View role="list" style={styles.list}>
      {items.map((blocks, index) => (
        <View key={index} role="listitem" style={styles.listItem}>
          <Text color="secondary" style={[styles.paragraph, styles.marker]}>
            {startNumber === null ? "•" : `${startNumber + index}.`}
          </Text>
          <View style={styles.listItemContent}>{renderBlocks(blocks)}</View>
        </View>
      ))}
    </View>
  );
}

function Block({ block }: { block: ArticleBlock }) {
  const { colors } = useTheme();
  if (block.type === "list") return <List {...block} />;
  if (block.type === "quote") {
    return (
      <View style={[styles.quote, { borderColor: colors.primary }]}>
        {renderBlocks(block.blocks)}
      </View>
    );
  }
  const children = block.spans.map((span, index) => <Span key={index} span={span} />);
  return block.type === "paragraph" ? (
    <Text selectable style={styles.paragraph}>
      {children}
    </Text>
  ) : (
    <Text role="heading" variant={HEADING_VARIANTS[block.type]} style={styles.heading}>
      {children}
    </Text>
  );
}

function renderBlocks(blocks: ArticleBlock[]) {
  return blocks.map((block, index) => <Block key={index} block={block} />);
}

export const ArticleBody = memo(function ArticleBody({ body }: { body: string }) {
  return renderBlocks(parseArticleBody(body));
});

const styles = StyleSheet.create({
  paragraph: { fontSize: 16, lineHeight: 26 },
  heading: { marginTop: SPACING.gap, marginBottom: -SPACING.tight },
  list: { gap: SPACING.tight },
  listItem: { flexDirection: "row", gap: SPACING.gap },
  listItemContent: { flex: 1, gap: SPACING.tight },
  marker: { minWidth: 22, textAlign: "right" },
  quote: { gap: SPACING.gap, paddingLeft: SPACING.medium, borderLeftWidth: 3 },
  bold: { fontWeight: "700" },
  italic: { fontStyle: "italic" },
  link: { textDecorationLine: "underline" },
});
