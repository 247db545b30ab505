import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';

export const Logo = memo(function Logo({ size }: { size: number }): ReactElement {
  return (
    <Image
      source={require('../../../assets/logo.svg')}
      alt=""
      aria-hidden
      style={{ width: size, height: size }}
    />
  );
});
