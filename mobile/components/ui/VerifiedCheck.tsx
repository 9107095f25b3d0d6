import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";

export function VerifiedCheck({ size = 16 }: { size?: number }) {
  return (
    <View accessible role="img" aria-label="Verified">
      <Icon name="checkmark-circle" size={size} color="win" />
    </View>
  );
}
