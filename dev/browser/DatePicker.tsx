import { lightFormat } from 'date-fns/lightFormat';
import type { DatePickerProps } from '@/types/system';

export function DatePicker({ label, value, onChange }: DatePickerProps) {
  return (
    <input
      type="datetime-local"
      className="date-picker"
      aria-label={label}
      max="9999-12-31T23:59"
      value={lightFormat(value, "yyyy-MM-dd'T'HH:mm")}
      onChange={({ target }) => target.value && onChange(new Date(target.value))}
    />
  );
}
