import type { Cycle } from '../../src/domain/enums.ts';
import type { Stage } from '../../src/domain/stages.ts';
import type { Login } from './accounts.ts';

// A month offset counts from the current month: -1 is last month.

export interface SampleContract {
  number: string;
  parentNumber?: string;
  startMonthOffset: number;
  monthCount: number;
  /** Defaults to `monthly`. */
  cycle?: Cycle;
  clientFeeCents: number;
  payableCents: number;
  paymentTermDays?: number;
  /** Defaults to activation before the start date. `today` leaves this month's cycle unbilled. */
  activation?: 'today' | 'none';
  renewal?: { number: string; clientFeeCents: number; activation?: 'none' };
  /** The contract ends on the last day of this month. */
  earlyEnd?: { monthOffset: number; reason: string };
  voidReason?: string;
}

export interface SampleStore {
  name: string;
  address: string;
  /** The stage of a store that is still in progress. Any other is accepted before its contract. */
  stage?: Stage;
  /** The store was returned to `stage` from the next one, for this reason. */
  returnReason?: string;
  isArchived?: boolean;
  comments?: [author: Login, body: string][];
  contract?: SampleContract;
}

export interface SampleClient {
  name: string;
  contactName: string;
  contactPhone: string;
  address: string;
  notes?: string;
  createdMonthOffset: number;
  owner: Login;
  engineer: Login;
  /** A user of the partner that the client's stores and contracts are linked to. */
  partnerUser?: Login;
  stores: SampleStore[];
  /** The contracts without a store. */
  contracts?: SampleContract[];
  /** The day of each month on which the client pays its whole balance. */
  paymentDay?: number;
  unpaidMonthOffsets?: number[];
  /** The client pays a part of this month's bills today. */
  hasPartialPayment?: boolean;
  writeOff?: { monthOffset: number; reason: string };
  termination?: { monthOffset: number; reason: string };
}
