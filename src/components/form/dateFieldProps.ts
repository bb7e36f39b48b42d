import type { CalendarDay } from '@/models/types';

import type { FieldProps } from './Field';

/** Shared by the phone's date field and its web twin. */
export interface DateFieldProps extends FieldProps {
  value: CalendarDay | null;
  onChange(day: CalendarDay | null): void;
}
