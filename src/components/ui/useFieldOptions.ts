import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import type { TextFieldOptions } from '@/components/ui/TextField';

/** Autocorrection would change proper names. */
const NAME_INPUT = { autoCapitalize: 'words', autoCorrect: false } as const;

/** Grows with its text. Return still submits. */
const WRAPPING_INPUT = { multiline: true, scrollEnabled: false, autoComplete: 'off' } as const;

const INPUT_OPTIONS = {
  name: { ...NAME_INPUT, icon: 'person-outline', autoComplete: 'off' },
  company: { ...NAME_INPUT, icon: 'business-outline', autoComplete: 'off' },
  hostName: { ...NAME_INPUT, icon: 'person-outline', autoComplete: 'name' },
  hostCompany: { ...NAME_INPUT, icon: 'business-outline', autoComplete: 'organization' },
  placeName: { ...NAME_INPUT, icon: 'restaurant-outline', autoComplete: 'off' },
  placeAddress: { ...NAME_INPUT, ...WRAPPING_INPUT, icon: 'location-outline' },
  occasion: { ...WRAPPING_INPUT, autoCapitalize: 'sentences', icon: 'chatbubbles-outline' },
  defaultEmail: {
    autoCapitalize: 'none',
    autoCorrect: false,
    icon: 'mail-outline',
    inputMode: 'email',
  },
  dropboxFolder: { ...NAME_INPUT, icon: 'folder-outline', autoComplete: 'off' },
  signingCity: { ...NAME_INPUT, icon: 'location-outline', autoComplete: 'off' },
} satisfies Record<string, Partial<TextFieldOptions>>;

export type FieldType = keyof typeof INPUT_OPTIONS;

/** Returns a function that gives a field the same label, icon and keyboard in every form. */
export function useFieldOptions(): (type: FieldType) => TextFieldOptions & { icon: IconName } {
  const { t } = useTranslation();
  return (type) => ({
    ...INPUT_OPTIONS[type],
    label: t(`fields.${type}`),
    placeholder: t(`fields.${type}Placeholder`),
  });
}
