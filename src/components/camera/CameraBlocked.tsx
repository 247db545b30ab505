import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useServices } from '@/providers/ServicesProvider';

interface CameraBlockedProps {
  reason: 'undetermined' | 'denied' | 'unavailable';
  onRequestPermission: () => void;
  onOpenLibrary: () => void;
}

export function CameraBlocked({
  reason,
  onRequestPermission,
  onOpenLibrary,
}: CameraBlockedProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <EmptyState
      illustration="camera-outline"
      title={t(`camera.${reason}.title`)}
      message={t(`camera.${reason}.message`)}
      isOnDark
    >
      {reason === 'undetermined' && (
        <Button label={t('camera.allow')} onPress={onRequestPermission} />
      )}
      {reason === 'denied' && (
        <Button label={t('common.openSettings')} onPress={system.openAppSettings} />
      )}
      <Button
        variant={reason === 'unavailable' ? 'primary' : 'onHeader'}
        icon="images-outline"
        label={t('bill.source.library')}
        onPress={onOpenLibrary}
      />
    </EmptyState>
  );
}
