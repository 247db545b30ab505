import { Image } from 'expo-image';
import type { ReactElement } from 'react';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Image
      source={require('../../../assets/logo.svg')}
      alt=""
      aria-hidden
      style={{ width: size, height: size }}
    />
  );
}
