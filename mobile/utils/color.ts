import { BRAND } from "@/constants/theme";

/** The red, green and blue values (0 to 255) of a #RRGGBB colour. */
export function parseColor(color: string): [number, number, number] {
  const readChannel = (offset: number) => parseInt(color.slice(offset, offset + 2), 16);
  return [readChannel(1), readChannel(3), readChannel(5)];
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, "0");
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** WCAG's relative luminance of a #RRGGBB colour. */
function calculateLuminance(color: string): number {
  const [red, green, blue] = parseColor(color);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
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
  return `${color}${formatChannel(opacity * 255)}`;
}

/** Moves `color` by `share` (0 to 1) of the way to `target`. Both are #RRGGBB. */
export function mixColors(color: string, target: string, share: number): string {
  const targetChannels = parseColor(target);
  const channels = parseColor(color).map(
    (channel, index) => channel + share * ((targetChannels[index] ?? channel) - channel),
  );
  return `#${channels.map(formatChannel).join("")}`;
}
