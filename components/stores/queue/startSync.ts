import { t } from 'i18next';
import type { StageQueue } from '@/services/offline/StageQueue';
import { showErrorToast } from '@/utils/toast';

/** A sync rejects only if SQLite fails; a failed request shows on its entry. */
export function startSync(queue: StageQueue): void {
  queue.syncEntries().catch(() => showErrorToast(t('stores.queue.storageFailed')));
}
