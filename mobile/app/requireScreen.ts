import type { ComponentType } from "react";

import { screenModules } from "@/app/screenModules";

/** Returns the component that `screens/<file>.tsx` exports under the file's own name. */
export function requireScreen(file: string): ComponentType {
  const exportName = file.slice(file.lastIndexOf("/") + 1);
  const component = screenModules<Record<string, ComponentType>>(`./${file}.tsx`)[exportName];
  if (!component) throw new Error(`screens/${file}.tsx does not export ${exportName}.`);
  return component;
}
