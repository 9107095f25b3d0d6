import { View } from "react-native";

import { createThemedStyles } from "@/hooks/useTheme";

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
