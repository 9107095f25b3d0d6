import type { AdminArticle } from "@chalkline/core/schemas/news";
import { skipToken } from "@reduxjs/toolkit/query";
import { type ReactNode, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";

import { HeroImageField } from "@/components/editor/HeroImageField";
import { StoryFields } from "@/components/editor/StoryFields";
import type { ImageUpload } from "@/components/editor/useImageUpload";
import { ArticleView } from "@/components/news/ArticleView";
import { Card } from "@/components/ui/Card";
import { Segments } from "@/components/ui/Segments";
import { SPACING } from "@/constants/layout";
import type { DraftState } from "@/hooks/useDraft";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";
import { useGetImageQuery } from "@/slices/adminNews";

const PANES = [
  { value: "write", label: "Write" },
  { value: "preview", label: "Preview" },
] as const;

const BODY_HINT =
  "A blank line starts a paragraph. Use ## Heading, - list, > quote, *italic*, **bold** and [link](https://…).";

export type ArticlePane = (typeof PANES)[number]["value"];

interface ArticlePanesProps {
  article: AdminArticle | undefined;
  draft: DraftState;
  upload: ImageUpload;
  isSaving: boolean;
  pane: ArticlePane;
  onPaneChange: (pane: ArticlePane) => void;
  /** Shown below the fields. */
  children: ReactNode;
}

/** The fields and their preview: side by side on a wide screen, and one at a time on a phone. */
export function ArticlePanes({
  article,
  draft,
  upload,
  isSaving,
  pane,
  onPaneChange,
  children,
}: ArticlePanesProps) {
  const isWideLayout = useIsWideLayout();
  const { title, body, heroImageId } = draft.values;
  const previewBody = useDeferredValue(body);
  const heroUrl = useGetImageQuery(heroImageId ?? skipToken).currentData?.dataUrl ?? null;
  return (
    <>
      {!isWideLayout && (
        <Segments label="Editor view" options={PANES} value={pane} onChange={onPaneChange} />
      )}
      <View style={styles.panes}>
        <View style={[styles.fields, !isWideLayout && pane === "preview" && styles.hidden]}>
          <StoryFields draft={draft} bodyHint={BODY_HINT} isSaving={isSaving} />
          <HeroImageField
            articleId={article?.id}
            hasImage={Boolean(heroImageId)}
            imageUrl={heroUrl}
            upload={upload}
            onRemove={() => draft.updateValues({ heroImageId: null })}
          />
          {children}
        </View>
        {(isWideLayout || pane === "preview") && (
          <Card isFlush role="region" aria-label="Preview" style={styles.preview}>
            <ArticleView
              id={article?.id}
              title={title || "Your headline"}
              body={previewBody || "The story shows here as readers will see it."}
              heroUrl={heroUrl}
              publishedAt={article?.publishedAt ?? null}
            />
          </Card>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.section },
  fields: { flex: 1, gap: SPACING.gutter },
  hidden: { display: "none" },
  preview: { flex: 1 },
});
