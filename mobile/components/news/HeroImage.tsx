import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { G } from "react-native-svg";

import {
  BallMotif,
  HomePlateMotif,
  InfieldMotif,
  StrikeZoneMotif,
} from "@/components/news/artMotifs";
import { BRAND } from "@/constants/theme";
import { resolveServerUrl } from "@/services/httpClient";

const MOTIFS = [InfieldMotif, BallMotif, HomePlateMotif, StrikeZoneMotif];
const GRADIENT_DIRECTION = { start: { x: 0, y: 1 }, end: { x: 1, y: 0 } };

interface HeroImageProps {
  articleId: string | undefined;
  url: string | null;
  style: StyleProp<ViewStyle>;
}

/** An article's picture, over a drawing that shows where there is none or it does not load. */
export function HeroImage({ articleId, url, style }: HeroImageProps) {
  // Ids are consecutive numbers, so neighbouring articles differ in both motif and colour.
  const variant = Number(articleId) || 0;
  const Motif = MOTIFS[variant % MOTIFS.length] ?? InfieldMotif;
  const accent = BRAND.gradient[variant % BRAND.gradient.length] ?? BRAND.navyLight;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <LinearGradient
        {...GRADIENT_DIRECTION}
        colors={[BRAND.navy, BRAND.navyLight, accent]}
        locations={[0, 0.35, 1]}
        style={StyleSheet.absoluteFill}
      >
        <Svg width="100%" height="100%" viewBox="0 0 360 200" preserveAspectRatio="xMaxYMid meet">
          <G
            fill="none"
            stroke={BRAND.white}
            strokeOpacity={0.6}
            strokeWidth={2}
            strokeLinecap="round"
          >
            <Motif />
          </G>
        </Svg>
      </LinearGradient>
      {url !== null && (
        <Image
          source={resolveServerUrl(url)}
          accessibilityLabel=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: "hidden" } });
