import { Image } from "expo-image";

import logoSource from "@/assets/logo.svg";

/** The app's icon: chalk foul lines from home plate, on navy. */
export function Logo({ size = 64 }: { size?: number }) {
  return (
    <Image
      source={logoSource}
      accessibilityLabel="Chalkline"
      style={{ width: size, height: size, borderRadius: size * 0.24 }}
    />
  );
}
