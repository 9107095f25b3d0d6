import { Component, type ErrorInfo, type ReactNode } from "react";

import { CrashScreen } from "@/components/crash/CrashScreen";
import { reportCrash } from "@/services/crashReports";

/** Reports a render error, and replaces `children` with a screen whose Retry mounts them again. */
export class CrashBoundary extends Component<{ children: ReactNode }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error, { componentStack }: ErrorInfo) {
    reportCrash(error, componentStack ?? "");
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
