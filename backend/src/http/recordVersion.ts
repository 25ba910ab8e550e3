import { ProblemError } from './problems.ts';

export interface VersionedRecord {
  id: string;
  updatedAt: Date;
}

/** Throws a 409 problem unless `loadedUpdatedAt` is the current version of `record`. */
export function assertCurrentVersion(record: VersionedRecord, loadedUpdatedAt: string): void {
  if (new Date(loadedUpdatedAt).getTime() !== record.updatedAt.getTime()) {
    throw new ProblemError(
      409,
      'stale_record',
      `updatedAt ${loadedUpdatedAt} is stale: record ${record.id} changed at ${record.updatedAt.toISOString()}`,
      { params: { recordId: record.id } },
    );
  }
}

/** Returns `now`, or 1 ms after the record's `updatedAt` if the clock has not passed it. */
export function getNextVersion(record: VersionedRecord, now: Date): Date {
  return new Date(Math.max(now.getTime(), record.updatedAt.getTime() + 1));
}

/** `getNextVersion` for a bulk UPDATE that binds `$now`. */
export const NEXT_VERSION_SQL =
  "greatest($now::timestamptz, updated_at + interval '1 millisecond')";
