export { BoxLineSheet } from "@/components/game/BoxLineSheet";
