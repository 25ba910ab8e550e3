import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { HeaderAction } from '@/components/shared/Header';
import { useAdapters } from '@/context/AdaptersContext';
import { useIsOnline } from '@/state/connectivity';
import { describeError } from '@/utils/errorMessages';
import { buildFileName } from '@/utils/fileName';
import { showErrorToast } from '@/utils/toast';

const BYTE_ORDER_MARK = '\uFEFF';

/** XMLHttpRequest may drop the mark when it decodes text. Without it, Excel garbles Chinese. */
function restoreByteOrderMark(csv: string): string {
  return csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv;
}

/** Returns a header action that shares the result of `fetchCsv` as `<title>_<today>.csv`. */
export function useCsvExport(title: string, fetchCsv: () => Promise<string>): HeaderAction {
  const { t } = useTranslation();
  const { fileSharing } = useAdapters();
  const isOnline = useIsOnline();
  const [isExporting, setIsExporting] = useState(false);

  async function shareCsv(csv: string): Promise<void> {
    try {
      await fileSharing.shareTextFile({
        fileName: buildFileName(title, 'csv'),
        mimeType: 'text/csv',
        text: restoreByteOrderMark(csv),
      });
    } catch {
      showErrorToast(t('bills.export.shareFailed'));
    }
  }

  async function exportCsv(): Promise<void> {
    setIsExporting(true);
    try {
      await shareCsv(await fetchCsv());
    } catch (error) {
      showErrorToast(describeError(error));
    }
    setIsExporting(false);
  }

  return {
    icon: isExporting ? 'hourglass-outline' : 'share-outline',
    label: t('bills.export.action'),
    onPress: exportCsv,
    disabled: isExporting || !isOnline,
  };
}
