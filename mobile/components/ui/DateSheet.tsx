import { MonthCalendar } from "@/components/ui/MonthCalendar";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useToday } from "@/hooks/useClock";

interface DateSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The selected date, as YYYY-MM-DD. */
  value: string;
  onSelect: (date: string) => void;
  /** The dates to mark as having games. */
  gameDates?: readonly string[];
}

export function DateSheet({ isOpen, onClose, onSelect, ...calendarProps }: DateSheetProps) {
  const today = useToday();

  function selectDate(date: string) {
    onClose();
    onSelect(date);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Pick a date">
      <MonthCalendar {...calendarProps} today={today} onSelect={selectDate} />
      <Button label="Today" variant="secondary" onPress={() => selectDate(today)} />
    </Sheet>
  );
}
