import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/providers/ServicesProvider';

/** Makes Android's back button call `onPress` instead of leaving the screen. */
export function useBackButton(onPress: () => void): void {
  const { system } = useServices();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => system.interceptBackButton(() => handlePress()), [system]);
}
