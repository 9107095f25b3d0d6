// Everything that only this module imports is the second download. There is one such module
// because Metro moves code that two lazy chunks share into the first download.
export { requireScreen } from "@/app/requireScreen";
export { BoxLineSheet } from "@/components/game/BoxLineSheet";
export { ConferenceSheet } from "@/components/ui/ConferenceSheet";
export { DateSheet } from "@/components/ui/DateSheet";
