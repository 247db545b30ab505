import { useNavigation } from '@react-navigation/native';

import { useAction } from '@/hooks/useAction';
import type { PageRefusal } from '@/interfaces/bill';
import { addLibraryPictures, addPdf } from '@/services/bill/addPages';

export type PageSource = 'camera' | 'library' | 'pdf';

interface PageSources {
  openSource: (source: PageSource) => void;
  /** True from opening a picker until its files are checked. */
  isAdding: boolean;
  /** Why files of the last pick were refused. */
  refusals: PageRefusal[];
  clearRefusals: () => void;
}

export function usePageSources(receiptId: string): PageSources {
  const navigation = useNavigation();
  const {
    runOnce: pickFiles,
    isPending,
    data: refusals,
    reset,
  } = useAction(
    (services, source: PageSource) =>
      (source === 'pdf' ? addPdf : addLibraryPictures)(services, receiptId),
    { receiptId },
  );

  function openSource(source: PageSource): void {
    if (source !== 'camera') return pickFiles(source);
    reset();
    navigation.navigate('Camera', { receiptId });
  }

  return { openSource, isAdding: isPending, refusals: refusals ?? [], clearRefusals: reset };
}
