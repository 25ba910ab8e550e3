import { addMonthsToMonth } from '@domain/calendar';
import { MAX_GENERATION_MONTHS_AHEAD } from '@domain/limits';
import { getCurrentMonth } from '@/utils/companyTime';

export function getLastBillableMonth(): string {
  return addMonthsToMonth(getCurrentMonth(), MAX_GENERATION_MONTHS_AHEAD);
}
