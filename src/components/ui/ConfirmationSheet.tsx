import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/styles/theme';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import type { Action } from './LinkButton';
import { Sheet } from './Sheet';
import { SheetFooter } from './SheetFooter';

interface ConfirmationSheetProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  confirmAction: Action;
  /** Defaults to a Cancel button that calls `onClose`. */
  declineAction?: Action;
  isBusy?: boolean;
  onClose: () => void;
}

export function ConfirmationSheet({
  icon,
  tone,
  title,
  message,
  confirmAction,
  declineAction,
  isBusy,
  onClose,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} isHeaderHidden onClose={onClose}>
      <EmptyState illustration={icon} tone={tone} title={title} message={message} />
      <SheetFooter>
        <Button
          variant={tone === 'danger' ? 'danger' : 'primary'}
          isBusy={isBusy}
          {...confirmAction}
        />
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onClose}
          {...declineAction}
        />
      </SheetFooter>
    </Sheet>
  );
}
