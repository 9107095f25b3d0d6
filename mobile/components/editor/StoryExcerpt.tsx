import { InsetBox } from "@/components/admin/InsetBox";
import { Text } from "@/components/ui/Text";

/** Another version of the story being edited, to compare with and copy from. */
export function StoryExcerpt({ title, body }: { title: string; body: string }) {
  return (
    <InsetBox>
      <Text selectable variant="smallLabel">
        {title}
      </Text>
      <Text selectable variant="small">
        {body}
      </Text>
    </InsetBox>
  );
}
