// These libraries' web declarations omit props that their web components accept.
import type { ReactNode } from "react";

declare module "expo-status-bar" {
  export function StatusBar(props: { style: "light" | "dark" }): null;
}

declare module "react-native-svg/lib/typescript/web/types" {
  interface BaseProps {
    children?: ReactNode;
  }
}
