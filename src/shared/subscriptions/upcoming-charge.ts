import type { CalendarDate } from '@/shared/format/calendar-date';

export interface UpcomingCharge {
  merchantName: string;
  amountCents: number;
  /** In the past for a charge that is late. */
  date: CalendarDate;
}
