import * as z from 'zod/mini';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createPersistOptions } from './persistence';

const valuesSchema = z.record(z.string(), z.unknown());

const draftSchema = z.object({
  /** The fields that the user changed. */
  editedValues: valuesSchema,
  /** Every field of a submission that got no answer, with any later edits. */
  unconfirmedValues: z.optional(valuesSchema),
  /** What that submission sent, and the form values that it was built from. */
  unconfirmedRequest: z.optional(z.object({ formValues: valuesSchema, body: z.unknown() })),
  idempotencyKey: z.string(),
  /** The version of the record that the edits are based on; unset while a conflict reloads it. */
  updatedAt: z.optional(z.string()),
});
export type Draft = z.infer<typeof draftSchema>;

const locationSchema = z.object({
  pathname: z.string(),
  params: z.record(z.string(), z.nullable(z.union([z.string(), z.array(z.string())]))),
});
export type FormLocation = z.infer<typeof locationSchema>;

// Neither an invalid draft nor an invalid location affects the other drafts.
const storedSchema = z.object({
  drafts: z.record(z.string(), z.catch(z.optional(draftSchema), undefined)),
  openForms: z.catch(z.record(z.string(), locationSchema), {}),
});

interface DraftsState {
  /** By `<user ID>/<draft key>`. */
  drafts: Record<string, Draft | undefined>;
  /** By user ID: the form to reopen after an app kill or an expired session. */
  openForms: Record<string, FormLocation | undefined>;
}

export const useDrafts = create<DraftsState>()(
  persist(
    (): DraftsState => ({ drafts: {}, openForms: {} }),
    createPersistOptions('drafts', storedSchema),
  ),
);

export function useHasDraft(draftId: string): boolean {
  return useDrafts(({ drafts }) => drafts[draftId] !== undefined);
}

export function getDraft(draftId: string): Draft | undefined {
  return useDrafts.getState().drafts[draftId];
}

export function setDraft(draftId: string, draft: Draft | undefined): void {
  useDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [draftId]: draft } }));
}

export function getOpenForm(userId: string): FormLocation | undefined {
  return useDrafts.getState().openForms[userId];
}

export function setOpenForm(userId: string, location: FormLocation | undefined): void {
  useDrafts.setState(({ openForms }) => ({ openForms: { ...openForms, [userId]: location } }));
}
