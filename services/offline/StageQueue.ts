import { createStore } from 'zustand';
import { ApiError, getRefusal } from '@/services/api/errors';
import { changeStage, createComment, getStore, type Store } from '@/services/api/stores';
import type { PhotoPicker } from '@/services/device/photoPicker';
import { useConnectivity } from '@/state/connectivity';
import { useSession } from '@/state/session';
import type { OpenDatabase } from './database';
import {
  StageQueueStorage,
  type QueueEntry,
  type Refusal,
  type StageChange,
} from './StageQueueStorage';

/** Matches no store, so the server answers 409 and the queue checks the stage before it resends. */
const UNKNOWN_VERSION = new Date(0).toISOString();

/** An expired session, a second conflict in a row and a rate limit do not refuse the entry itself. */
const RETRYABLE_STATUSES = [401, 409, 429];

interface StageQueueOptions {
  userId: string;
  openDatabase: OpenDatabase;
  photoPicker: PhotoPicker;
  /** Called when the server applied or refused an entry, with the store if it returned one. */
  onServerChange: (store?: Store) => void;
}

interface StageQueueState {
  /** Oldest first. */
  entries: QueueEntry[];
  /** The uploaded fraction of each change that is being sent, by its ID. */
  progressById: Record<string, number | undefined>;
}

/**
 * Sends one user's stage changes in order, and stores those that cannot be sent yet. An entry
 * leaves the queue only when the server has applied it or its author has removed it.
 */
export class StageQueue {
  readonly state = createStore<StageQueueState>(() => ({ entries: [], progressById: {} }));
  private readonly storage: StageQueueStorage;
  private readonly latestStoresById = new Map<string, Store>();
  private activeSync: Promise<void> | undefined;

  constructor(private readonly options: StageQueueOptions) {
    this.storage = new StageQueueStorage(options.openDatabase, options.userId);
  }

  /** Sends `change` or queues it. A refusal is thrown instead, because the form still holds it. */
  async submitChange(change: StageChange): Promise<'sent' | 'queued'> {
    if (this.state.getState().entries.some(({ storeId }) => storeId === change.storeId)) {
      await this.addEntry({ ...change, storeUpdatedAt: UNKNOWN_VERSION });
      return 'queued';
    }
    if (useConnectivity.getState().isOnline) {
      try {
        this.recordStore(await this.uploadChange(change, change.storeUpdatedAt));
        this.options.photoPicker.deletePhotos(change.photoPaths);
        return 'sent';
      } catch (error) {
        if (getRefusal(error)) throw error;
      }
    }
    await this.addEntry(change);
    return 'queued';
  }

  /** Loads the entries and, while online, tries each pending one once. Concurrent calls share a run. */
  syncEntries(): Promise<void> {
    this.activeSync ??= this.sendPendingEntries().finally(() => {
      this.activeSync = undefined;
    });
    return this.activeSync;
  }

  async retryEntry(entry: QueueEntry): Promise<void> {
    await this.activeSync;
    await this.setRefusal(entry, null);
    await this.syncEntries();
  }

  async postEntryAsComment(entry: QueueEntry): Promise<void> {
    await createComment(entry.storeId, { body: entry.note }, `${entry.id}/comment`);
    this.options.onServerChange();
    await this.removeEntry(entry);
  }

  async removeEntry(entry: QueueEntry): Promise<void> {
    // In this order, an app kill never leaves an entry without its photos.
    await this.storage.deleteEntry(entry.id);
    await this.loadEntries();
    this.options.photoPicker.deletePhotos(entry.photoPaths);
  }

  private async loadEntries(): Promise<void> {
    this.state.setState({ entries: await this.storage.listEntries() });
  }

  private async addEntry(change: StageChange): Promise<void> {
    await this.storage.addEntry(change);
    await this.loadEntries();
  }

  private async setRefusal(entry: QueueEntry, refusal: Refusal | null): Promise<void> {
    await this.storage.setRefusal(entry.id, refusal);
    await this.loadEntries();
  }

  private async sendPendingEntries(): Promise<void> {
    await this.loadEntries();
    const attemptedIds = new Set<string>();
    while (useConnectivity.getState().isOnline && this.isAuthorSignedIn()) {
      const entry = this.listSendableEntries().find(({ id }) => !attemptedIds.has(id));
      if (!entry) return;
      attemptedIds.add(entry.id);
      await this.sendEntry(entry).catch((error: unknown) => this.handleFailure(entry, error));
    }
  }

  /** Only a store's oldest entry can be sent, so a refused one blocks the later ones. */
  private listSendableEntries(): QueueEntry[] {
    const { entries } = this.state.getState();
    return entries.filter(
      (entry) =>
        !entry.refusal && entry === entries.find(({ storeId }) => storeId === entry.storeId),
    );
  }

  private async sendEntry(entry: QueueEntry): Promise<void> {
    // The request precedes any check of the stage: an earlier attempt may have moved the store.
    try {
      await this.applyEntry(entry);
    } catch (error) {
      if (getRefusal(error)?.code !== 'stale_record') throw error;
      this.assertAuthorSignedIn();
      const store = await getStore(entry.storeId);
      this.recordStore(store);
      if (store.stage === entry.fromStage) await this.applyEntry(entry);
      else await this.setRefusal(entry, { code: 'stale_record' });
    }
  }

  private async applyEntry(entry: QueueEntry): Promise<void> {
    const isDiscarded = !this.state.getState().entries.some(({ id }) => id === entry.id);
    if (isDiscarded) return;
    const store = this.latestStoresById.get(entry.storeId);
    const isNewerVersionKnown =
      store?.stage === entry.fromStage && store.updatedAt > entry.storeUpdatedAt;
    const updatedAt = isNewerVersionKnown ? store.updatedAt : entry.storeUpdatedAt;
    this.recordStore(await this.uploadChange(entry, updatedAt));
    await this.removeEntry(entry);
  }

  /** Any failure but a final refusal leaves `entry` pending. */
  private async handleFailure(entry: QueueEntry, error: unknown): Promise<void> {
    const refusal = getRefusal(error);
    if (!refusal || RETRYABLE_STATUSES.includes(refusal.status)) return;
    await this.setRefusal(entry, { code: refusal.code, params: refusal.params });
    this.options.onServerChange();
  }

  private async uploadChange(change: StageChange, updatedAt: string): Promise<Store> {
    this.assertAuthorSignedIn();
    const { id, storeId, fromStage, toStage, note } = change;
    const direction = toStage > fromStage ? 'advance' : 'return';
    const photos = change.photoPaths.map((photoPath) => this.createUploadPart(photoPath));
    this.setProgress(id, 0);
    return changeStage(storeId, { direction, note, updatedAt, photos }, id, (fraction) =>
      this.setProgress(id, fraction),
    ).finally(() => this.setProgress(id, undefined));
  }

  /** A missing file is a refusal: as a network failure, the upload would be retried forever. */
  private createUploadPart(photoPath: string): Blob {
    const part = this.options.photoPicker.createUploadPart(photoPath);
    if (part) return part;
    const detail = `photoPath ${photoPath} does not exist`;
    throw new ApiError({ status: 422, code: 'invalid_photo', title: 'Missing photo', detail });
  }

  private setProgress(id: string, fraction: number | undefined): void {
    this.state.setState(({ progressById }) => ({
      progressById: { ...progressById, [id]: fraction },
    }));
  }

  private recordStore(store: Store): void {
    this.latestStoresById.set(store.id, store);
    this.options.onServerChange(store);
  }

  /** A request carries the token of whoever is signed in when it starts. */
  private isAuthorSignedIn(): boolean {
    return useSession.getState().user?.id === this.options.userId;
  }

  private assertAuthorSignedIn(): void {
    if (!this.isAuthorSignedIn()) throw new Error(`User ${this.options.userId} is not signed in`);
  }
}
