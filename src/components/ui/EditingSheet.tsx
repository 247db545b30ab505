import { type ReactElement, type ReactNode, useState } from 'react';

import { DiscardSheet } from './DiscardSheet';
import { Sheet } from './Sheet';

export interface EditingSheetProps {
  title: string;
  /** Closing a dirty sheet asks for confirmation. */
  isDirty: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function EditingSheet({
  title,
  isDirty,
  onClose,
  children,
}: EditingSheetProps): ReactElement {
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);

  return (
    <>
      <Sheet title={title} onClose={isDirty ? () => setIsDiscardOpen(true) : onClose}>
        {children}
      </Sheet>
      {isDiscardOpen && (
        <DiscardSheet onDiscard={onClose} onClose={() => setIsDiscardOpen(false)} />
      )}
    </>
  );
}
