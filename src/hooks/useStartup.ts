import Ionicons from '@expo/vector-icons/Ionicons';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { NewerFormatError } from '@/database/database';
import type { Adapters } from '@/interfaces/adapters';
import type { Services } from '@/services/serviceContext';
import { fonts } from '@/styles/theme';

type StartupResult =
  { outcome: 'ready'; services: Services } | { outcome: 'newerFormat' | 'databaseError' };

interface Startup {
  /** `null` while the splash screen is visible. */
  result: StartupResult | null;
  retryStartup: () => void;
}

const FONT_ASSETS = {
  [fonts.regular]: Outfit_400Regular,
  [fonts.medium]: Outfit_500Medium,
  [fonts.semibold]: Outfit_600SemiBold,
  [fonts.bold]: Outfit_700Bold,
  ...Ionicons.font,
};

async function startApp(
  adapters: Adapters,
  getServices: () => Promise<Services>,
): Promise<StartupResult> {
  const { reportError } = adapters.crashReporter;
  const fontLoading = loadAsync(FONT_ASSETS).catch(reportError);
  try {
    return { outcome: 'ready', services: await getServices() };
  } catch (error) {
    reportError(error);
    return { outcome: error instanceof NewerFormatError ? 'newerFormat' : 'databaseError' };
  } finally {
    await fontLoading;
  }
}

export function useStartup(adapters: Adapters, getServices: () => Promise<Services>): Startup {
  const [result, setResult] = useState<StartupResult | null>(null);

  useEffect(() => {
    if (result) adapters.system.hideSplashScreen();
    else void startApp(adapters, getServices).then(setResult);
  }, [adapters, getServices, result]);

  return { result, retryStartup: () => setResult(null) };
}
