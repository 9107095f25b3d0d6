export { ConferenceSheet } from "@/components/ui/ConferenceSheet";
export { DateSheet } from "@/components/ui/DateSheet";
