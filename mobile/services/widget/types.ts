import type { WidgetContent } from "@/widgets/widgetContent";

/** Draws the home screen widget. */
export interface WidgetDisplay {
  /** How the user adds the widget, step by step. */
  setupSteps: string[];
  showContent(content: WidgetContent): Promise<void>;
  /** Opens the launcher's prompt to add the widget. Resolves to false if it has none. */
  requestPlacement?: () => Promise<boolean>;
  /** Registers the task that the launcher starts when it needs the widget drawn. */
  registerTasks?(loadContent: () => Promise<WidgetContent | null>): void;
}
