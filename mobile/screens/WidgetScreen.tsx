import { useState } from "react";

import { buildLink } from "@/app/screenLink";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { Segments } from "@/components/ui/Segments";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { WidgetPreview } from "@/components/widget/WidgetPreview";
import { WidgetSetup } from "@/components/widget/WidgetSetup";
import { RADII } from "@/constants/layout";
import { useWidgetContent } from "@/hooks/useWidgetContent";
import type { WidgetSize } from "@/widgets/widgetLayout";

const SIZE_OPTIONS = [
  { value: "small", label: "Small" },
  { value: "medium", label: "Medium" },
  { value: "large", label: "Large" },
] as const;

const PREVIEW_SKELETON = (
  <Skeleton>
    <SkeletonBlock height={222} radius={RADII.sheet} />
  </Skeleton>
);

export function WidgetScreen() {
  const [size, setSize] = useState<WidgetSize>("medium");
  const query = useWidgetContent();
  return (
    <Screen title="Widget" width="narrow" query={query}>
      <Segments label="Widget size" options={SIZE_OPTIONS} value={size} onChange={setSize} />
      <QueryContent query={query} skeleton={PREVIEW_SKELETON}>
        {(content) => <WidgetPreview content={content} size={size} />}
      </QueryContent>
      <WidgetSetup />
      <SettingsGroup title="What it shows">
        <SettingsRow
          icon="star"
          accent="amber"
          label="Choose your teams"
          hint="Up to four of today’s games: yours first, then whatever is live."
          link={buildLink("TeamPicker")}
        />
      </SettingsGroup>
    </Screen>
  );
}
