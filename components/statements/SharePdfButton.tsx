import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_STATEMENT_PAGE_SIZE } from '@domain/limits';
import { WriteButton } from '@/components/shared/WriteButton';
import { useAdapters } from '@/context/AdaptersContext';
import { useCurrentUser } from '@/context/CurrentUserContext';
import { getStatement, type StatementQuery } from '@/services/api/statements';
import { describeError } from '@/utils/errorMessages';
import { buildFileName } from '@/utils/fileName';
import { showErrorToast } from '@/utils/toast';
import { renderStatementHtml } from './statementHtml';

interface SharePdfButtonProps {
  query: StatementQuery;
  fileTitle: string;
}

export function SharePdfButton({ query, fileTitle }: SharePdfButtonProps): ReactNode {
  const { t } = useTranslation();
  const { fileSharing } = useAdapters();
  const { companyName } = useCurrentUser();

  // One request for all lines, so that the document's lines add up to its figures.
  async function shareStatement(): Promise<void> {
    const statement = await getStatement({ ...query, limit: MAX_STATEMENT_PAGE_SIZE });
    if (statement.nextCursor) {
      showErrorToast(t('statements.tooLongForPdf', { limit: MAX_STATEMENT_PAGE_SIZE }));
      return;
    }
    await fileSharing
      .sharePdf({
        fileName: buildFileName(fileTitle, 'pdf'),
        html: renderStatementHtml(statement, companyName),
      })
      .catch(() => showErrorToast(t('bills.export.shareFailed')));
  }

  const { mutate, isPending } = useMutation({
    mutationFn: shareStatement,
    onError: (error) => showErrorToast(describeError(error)),
  });
  return (
    <WriteButton
      variant="outline"
      icon="document-outline"
      label={t('statements.sharePdf')}
      onPress={mutate}
      isLoading={isPending}
    />
  );
}
