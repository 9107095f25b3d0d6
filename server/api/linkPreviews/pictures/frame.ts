import { PICTURE_SIZE, type TeamLook } from "../types";
import { createBox, createImage, createText, type Child, type ImageSources } from "./elements";

export const COLORS = {
  navy: "#0A1834",
  navyLight: "#16305F",
  text: "#FFFFFF",
  secondary: "#CBD5E8",
  fill: "#FFFFFF1F",
  live: "#DC2626",
  slate: "#475569",
};

const MARGIN = 64;

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="100 110 824 824" width="824" height="824">
  <g stroke-linecap="round" stroke-linejoin="round">
    <path d="M512 822 L150 460 A388 388 0 0 1 874 460 Z" fill="#4ECDC4"/>
    <path d="M512 822 L284 594 A236 236 0 0 1 740 594 Z" fill="#FF6B6B"/>
    <path d="M512 822 L364 674 L512 526 L660 674 Z" fill="#0A1834" stroke="#FFF" stroke-width="30"/>
    <path d="M140 450 L512 822 L884 450" fill="none" stroke="#FFF" stroke-width="52"/>
  </g>
</svg>`;

export function drawLogo(size: number) {
  return createImage(`data:image/svg+xml;base64,${btoa(LOGO_SVG)}`, size);
}

/** A gradient from the team's colour, translucent so that white text stays readable on gold. */
export function buildTeamGradient({ primaryColor }: TeamLook, angle: number): string {
  const color = primaryColor ?? COLORS.slate;
  return `linear-gradient(${angle}deg, ${color}A6, ${color}14)`;
}

/** The team's logo, or else its initials, on a white disc. */
export function drawTeamMark(team: TeamLook, logos: ImageSources, size: number) {
  const logo = team.logoUrl && logos.get(team.logoUrl);
  const initials = team.abbreviation.slice(0, 4);
  const fontSize = size * (initials.length > 3 ? 0.21 : 0.27);
  return createBox(
    {
      width: size,
      height: size,
      flexShrink: 0,
      alignItems: "center",
      justifyContent: "center",
      boxSizing: "border-box",
      borderRadius: size,
      border: `${Math.round(size / 20)}px solid ${team.primaryColor ?? COLORS.slate}`,
      backgroundColor: COLORS.text,
    },
    logo
      ? createImage(logo, Math.round(size * 0.62))
      : createText({ fontSize, color: COLORS.navy }, initials),
  );
}

/** The wordmark, `caption` and the brand's stripe around `children`. */
export function drawFrame(caption: string, background: string, ...children: Child[]) {
  return createBox(
    {
      ...PICTURE_SIZE,
      flexDirection: "column",
      backgroundImage: background,
      color: COLORS.text,
      fontFamily: "Inter",
      fontWeight: 800,
    },
    createBox(
      { alignItems: "center", gap: 14, padding: `40px ${MARGIN}px 0` },
      drawLogo(52),
      createText({ fontSize: 36, letterSpacing: -1, flexGrow: 1 }, "Chalkline"),
      createText({ fontSize: 28, fontWeight: 500, color: COLORS.secondary }, caption),
    ),
    createBox(
      { flexGrow: 1, flexDirection: "column", padding: `28px ${MARGIN}px 36px` },
      ...children,
    ),
    createBox({ height: 12, backgroundImage: "linear-gradient(90deg, #FF6B6B, #4ECDC4, #45B7D1)" }),
  );
}

export const NAVY_GRADIENT = `linear-gradient(135deg, ${COLORS.navy} 40%, ${COLORS.navyLight})`;
