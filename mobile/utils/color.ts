import { BRAND } from "@/constants/theme";

/** WCAG's relative luminance of a #RRGGBB colour. */
function calculateLuminance(color: string): number {
  const readChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

export function calculateContrast(first: string, second: string): number {
  const luminances = [calculateLuminance(first), calculateLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** White or black, whichever reaches 4.5:1 on `background` (#RRGGBB). */
export function getReadableTextColor(background: string): string {
  return calculateContrast(background, BRAND.white) >= 4.5 ? BRAND.white : BRAND.black;
}

/** Appends `opacity` (0 to 1) to `color` (#RRGGBB). */
export function addOpacity(color: string, opacity: number): string {
  return `${color}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, "0")}`;
}
