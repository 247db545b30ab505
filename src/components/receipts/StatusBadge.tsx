import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeAppearance } from '@/components/ui/Badge';
import type { ReceiptStatus } from '@/interfaces/models';

const APPEARANCES: Record<ReceiptStatus, BadgeAppearance> = {
  draft: { tone: 'neutral', icon: 'ellipse-outline' },
  complete: { tone: 'warning', icon: 'checkmark' },
  signed: { tone: 'info', icon: 'create-outline' },
  sent: { tone: 'success', icon: 'paper-plane' },
};

export const StatusBadge = memo(function StatusBadge({
  status,
}: {
  status: ReceiptStatus;
}): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`status.${status}`)} {...APPEARANCES[status]} />;
});
