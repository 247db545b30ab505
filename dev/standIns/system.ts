import { md5 } from '@noble/hashes/legacy.js';

import { createSystem } from '@/adapters/system';
import type { System } from '@/interfaces/system';
import { formatHex } from '@/utils/text';

import { getOption } from '../options';
import { showDialog } from './systemDialogs';

export function createPreviewSystem(): System {
  const system = createSystem();
  const language = getOption('language');

  // Escape stands in for Android's back button, which calls only the newest listener.
  const backListeners = new Set<() => void>();
  addEventListener('keyup', ({ key }) => key === 'Escape' && [...backListeners].at(-1)?.());

  return {
    ...system,
    getLanguage: () => (language === 'de' || language === 'en' ? language : system.getLanguage()),
    lockPhoneOrientation: () => () => undefined,
    openAppSettings: () => showDialog('System settings', [], { Close: undefined }),
    // Web Crypto has no MD5.
    computeMd5: async (bytes) => formatHex(md5(bytes)),
    playSuccessHaptic: () => Promise.resolve(),
    interceptBackButton(listener) {
      backListeners.add(listener);
      return () => backListeners.delete(listener);
    },
  };
}
