import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { REVIEW_DECISIONS, type ReviewDecision } from '@domain/statements';
import { ScreenFooter } from '@/components/shared/ScreenFooter';
import { WriteButton } from '@/components/shared/WriteButton';
import { Columns } from '@/components/ui/Columns';
import { useDialog } from '@/hooks/useDialog';
import type { PagedStatement } from '@/hooks/useStatements';
import { ReviewModal } from './ReviewModal';

/** The partner's Confirm and Dispute buttons with their dialog. */
export function ReviewFooter({ statement }: { statement: PagedStatement }): ReactNode {
  const { t } = useTranslation();
  const { dialogName, openDialog, closeDialog } = useDialog<ReviewDecision>();
  const decision = REVIEW_DECISIONS.find((name) => name === dialogName);
  return (
    <ScreenFooter>
      <Columns>
        <WriteButton
          variant="danger"
          label={t('statements.decisions.disputed.action')}
          onPress={() => openDialog('disputed')}
        />
        {statement.review?.status !== 'confirmed' && (
          <WriteButton
            label={t('statements.decisions.confirmed.action')}
            onPress={() => openDialog('confirmed')}
          />
        )}
      </Columns>
      {decision && <ReviewModal statement={statement} decision={decision} onClose={closeDialog} />}
    </ScreenFooter>
  );
}
