import { Circle, G, Path, Rect } from "react-native-svg";

import { BRAND } from "@/constants/theme";

// Chalk drawings on a 360×200 canvas. Their parent sets the stroke.
const WASH = { fill: BRAND.white, fillOpacity: 0.1 };
const SOLID = { fill: BRAND.white, fillOpacity: 0.9, stroke: "none" };

export function InfieldMotif() {
  return (
    <G transform="translate(236 172)">
      <Path {...WASH} d="M0 0L-86-86A92 92 0 0 1 86-86Z" />
      <Path d="M-190-190L0 0L190-190M-48-48L0-96L48-48" />
      <Path strokeOpacity={0.2} d="M-132-132A150 150 0 0 1 132-132" />
      <Circle r={15} />
      <Circle {...WASH} cy={-48} r={9} />
      <Path
        {...SOLID}
        d="M48-48l-6-6-6 6 6 6zM-48-48l6-6 6 6-6 6zM0-96l6 6-6 6-6-6zM0 2l-5-5v-5h10v5z"
      />
    </G>
  );
}

export function BallMotif() {
  const seams = "M-46-55Q-4 0-46 55M46-55Q4 0 46 55";
  return (
    <G transform="translate(252 88) rotate(-18)">
      <Path strokeOpacity={0.25} d="M-210-36H-86M-260 0H-94M-180 36H-86" />
      <Circle {...WASH} r={72} />
      <Path d={seams} />
      <Path
        d={seams}
        strokeWidth={12}
        strokeDasharray="2 9"
        strokeDashoffset={4}
        strokeLinecap="butt"
      />
    </G>
  );
}

export function HomePlateMotif() {
  return (
    <G transform="translate(232 92) rotate(-12)">
      <Circle r={128} strokeOpacity={0.2} />
      <Rect {...WASH} x={-88} y={-46} width={56} height={96} rx={2} />
      <Rect {...WASH} x={32} y={-46} width={56} height={96} rx={2} />
      <Path d="M-66-46L-190-170M66-46L190-170M-32 50V120M32 50V120" />
      <Path {...SOLID} d="M-18-16H18V2L0 20L-18 2Z" />
    </G>
  );
}

export function StrikeZoneMotif() {
  return (
    <G transform="translate(252 86)">
      <Rect {...WASH} x={-48} y={-57} width={96} height={114} rx={4} />
      <Path strokeOpacity={0.25} d="M-16-57V57M16-57V57M-48-19H48M-48 19H48" />
      <Path strokeDasharray="1 8" strokeWidth={3} d="M-260-50Q-60-84 32 38" />
      <Circle {...SOLID} cx={32} cy={38} r={10} />
      <Circle cx={-32} cy={36} r={8} />
      <Circle cx={66} cy={-34} r={8} />
    </G>
  );
}
