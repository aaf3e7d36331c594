import type { CalendarDate } from '@nightlife/core';

export interface BirthDateFieldProps {
  /** Empty while the date is incomplete. */
  value: CalendarDate;
  onChange(value: CalendarDate): void;
}

export const joinDate = (
  year: number | string,
  month: number | string,
  day: number | string,
): CalendarDate => [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
