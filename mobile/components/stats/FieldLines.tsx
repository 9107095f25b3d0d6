import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

/** Faint foul lines and an infield, as the backdrop of a coloured header. */
export function FieldLines({ color }: { color: string }) {
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width={320} height={240} viewBox="0 0 320 240">
        <G fill="none" stroke={color} strokeWidth={2} opacity={0.1}>
          <Path d="M-10 -10L220 220L450 -10M160 160L220 100L280 160" />
          <Path d="M126 126A100 100 0 0 1 314 126" />
          <Circle cx={220} cy={162} r={9} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", right: -24, bottom: -8, pointerEvents: "none" },
});
