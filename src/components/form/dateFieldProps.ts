import type { CalendarDay } from '@/models/types';

import type { FieldProps } from './Field';

/** Shared by the phone's date field and its web twin. */
export interface DateFieldProps extends FieldProps {
  /** For a date that is often years back: while empty, Android's picker opens on its list of years. */
  startsOnYear?: boolean;
  allowsFuture?: boolean;
  value: CalendarDay | null;
  onChange(day: CalendarDay | null): void;
}
