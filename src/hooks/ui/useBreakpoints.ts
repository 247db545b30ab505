import { useWindowDimensions } from 'react-native';

interface Breakpoints {
  isWide: boolean;
  isNarrow: boolean;
  isShort: boolean;
}

/** Enlarged system text makes a window count as narrower and shorter. */
export function useBreakpoints(): Breakpoints {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isWide: width >= 768,
    isNarrow: width / fontScale < 360,
    isShort: height / fontScale < 720,
  };
}
