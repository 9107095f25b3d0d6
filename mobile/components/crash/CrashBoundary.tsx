import type { ReactNode } from "react";

export function CrashBoundary({ children }: { children: ReactNode }) {
  return children;
}
