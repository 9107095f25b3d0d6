import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { shallowEqual } from "react-redux";

import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import type { QueryState } from "@/slices/api";
import { loadWidgetContent, selectWidgetContent, selectWidgetRequestState } from "@/slices/widget";
import type { WidgetContent } from "@/widgets/widgetContent";

/** What the home screen widget shows now. It loads whenever the screen gains focus. */
export function useWidgetContent(): QueryState<WidgetContent> {
  const dispatch = useAppDispatch();
  const content = useAppSelector(selectWidgetContent);
  const requestState = useAppSelector(selectWidgetRequestState, shallowEqual);
  const refetch = useCallback(() => dispatch(loadWidgetContent()), [dispatch]);

  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  return { ...requestState, currentData: content ?? undefined, refetch };
}
