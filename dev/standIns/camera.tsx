import { type ReactElement, useImperativeHandle, useState } from 'react';

import type { Camera, PermissionStatus, ViewfinderProps } from '@/interfaces/capture';
import { NO_EDIT } from '@/utils/pictureEdit';

import { getOption } from '../options';
import { drawSampleBill } from '../seed/sampleBill';

const mode = getOption('camera');
const permission: PermissionStatus =
  mode === 'denied' || mode === 'undetermined' ? mode : 'granted';

function Viewfinder({ ref, isTorchOn, onReady, onUnavailable }: ViewfinderProps): ReactElement {
  const [uri] = useState(() => drawSampleBill());
  useImperativeHandle(ref, () => ({ takePhoto: async () => ({ uri, edit: NO_EDIT }) }));
  return (
    <img
      src={uri}
      alt=""
      onLoad={mode === 'unavailable' ? onUnavailable : onReady}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        filter: isTorchOn ? 'brightness(1.2)' : 'none',
      }}
    />
  );
}

export const camera: Camera = {
  getPermission: async () => permission,
  requestPermission: async () => permission,
  Viewfinder,
};
