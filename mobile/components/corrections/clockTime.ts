import dayjs from "dayjs";

/** `value` is HH:mm. */
export interface TimeInputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

/** The system's pickers take a `Date`. This one is on a day without a daylight-saving change. */
export function convertTimeToDate(time: string): Date {
  return dayjs(`2000-01-01T${time}`).toDate();
}

export function convertDateToTime(date: Date): string {
  return dayjs(date).format("HH:mm");
}
