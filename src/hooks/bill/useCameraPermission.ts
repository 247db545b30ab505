import { useEffect, useState } from 'react';

import type { PermissionStatus } from '@/interfaces/capture';
import { useServices } from '@/providers/ServicesProvider';

interface CameraPermission {
  /** `null` until the system has answered. */
  status: PermissionStatus | null;
  requestPermission: () => void;
}

/** Requests the permission on mount, and reads it again on return from the system settings. */
export function useCameraPermission(): CameraPermission {
  const { camera, system } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    void camera.getPermission().then(async (initialStatus) => {
      setStatus(initialStatus);
      if (initialStatus === 'undetermined') setStatus(await camera.requestPermission());
    });
    return system.subscribeToForeground(() => void camera.getPermission().then(setStatus));
  }, [camera, system]);

  return { status, requestPermission: () => void camera.requestPermission().then(setStatus) };
}
