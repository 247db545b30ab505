import type { ReactElement, ReactNode } from 'react';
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
  declineAction?: Action | null;
  isBusy?: boolean;
  onClose: () => void;
  /** Shown below the message. */
  children?: ReactNode;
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
  children,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} isHeaderHidden onClose={onClose}>
      <EmptyState
        illustration={icon}
        tone={tone}
        title={title}
        message={message}
        details={children}
      />
      <SheetFooter>
        <Button
          variant={tone === 'danger' ? 'danger' : 'primary'}
          isBusy={isBusy}
          {...confirmAction}
        />
        {declineAction !== null && (
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={onClose}
            {...declineAction}
          />
        )}
      </SheetFooter>
    </Sheet>
  );
}
