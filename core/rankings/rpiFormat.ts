import { formatDecimal } from "../format/statFormat";

/** ".6123" */
export function formatRpi(rpi: number): string {
  return formatDecimal(rpi, 4).replace(/^0/, "");
}
