import { useRoute } from '@react-navigation/native';

import type { RootStackParamList, ScreenProps } from '@/navigation/routes';

export function useEditorParams(): RootStackParamList['Editor'] {
  return useRoute<ScreenProps<'Editor'>['route']>().params;
}
