import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { SheetFooter } from '@/components/ui/SheetFooter';
import type { BackupState } from '@/interfaces/backup';

export function BackupProgressSheet({
  operation,
  progress,
  cancelOperation,
}: Extract<BackupState, { step: 'running' }>): ReactElement {
  const { t } = useTranslation();
  const title = t(`backup.running.${operation}`);
  const { phase = 'starting', doneCount = 0, receiptCount = 0 } = progress ?? {};

  // Only the button cancels, so that a stray tap beside the sheet does not end a long run.
  return (
    <Sheet title={title} isHeaderHidden onClose={() => undefined}>
      <EmptyState
        illustration={operation === 'create' ? 'save-outline' : 'refresh'}
        title={title}
        message={t(`backup.phase.${phase}`, { doneCount, receiptCount })}
        details={<ProgressBar label={title} fraction={doneCount / Math.max(1, receiptCount)} />}
      />
      <SheetFooter>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          disabled={phase === 'merging'}
          onPress={cancelOperation}
        />
      </SheetFooter>
    </Sheet>
  );
}
