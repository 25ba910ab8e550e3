import type { UnknownOutputParams } from 'expo-router';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createPersistOptions } from './persistence';

export interface Draft {
  /** The fields that the user changed. */
  editedValues: Record<string, unknown>;
  /** Every field of a submission that got no answer, so that a retry repeats it exactly. */
  unconfirmedValues?: Record<string, unknown>;
  idempotencyKey: string;
  /** The version of the record that the user started to edit. */
  updatedAt?: string;
}

export interface FormLocation {
  pathname: string;
  params: UnknownOutputParams;
}

interface DraftsState {
  /** By `<user ID>/<draft key>`. */
  drafts: Record<string, Draft | undefined>;
  /** By user ID: the form to reopen after an app kill or an expired session. */
  openForms: Record<string, FormLocation | undefined>;
}

export const useDrafts = create<DraftsState>()(
  persist((): DraftsState => ({ drafts: {}, openForms: {} }), createPersistOptions('drafts')),
);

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
