import { Activity, type ReactNode } from "react";

import { useAppSelector } from "@/hooks/useStore";

interface AccessGateProps {
  hasAccess: boolean;
  fallback: ReactNode;
  children: ReactNode;
}

/**
 * Shows `fallback` instead of `children` without `hasAccess`. Hidden children send no requests, but
 * keep their state until the account changes, so a form outlasts an expired session.
 */
export function AccessGate({ hasAccess, fallback, children }: AccessGateProps) {
  const ownerId = useAppSelector((state) => state.session.ownerId);
  return (
    <>
      {ownerId !== null && (
        <Activity key={ownerId} mode={hasAccess ? "visible" : "hidden"}>
          {children}
        </Activity>
      )}
      {!hasAccess && fallback}
    </>
  );
}
