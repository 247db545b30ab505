import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { type ActionResult, useAction } from '@/hooks/useAction';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import type { CheckedBillPage, PictureEdit } from '@/interfaces/bill';
import type { Size } from '@/interfaces/geometry';
import { listCheckedPages, removePage, undoPageRemoval } from '@/services/bill/pages';
import { editPicture } from '@/services/bill/preparePages';
import { showToast } from '@/stores/toastStore';

export function useBillPages(receiptId: string): UseQueryResult<CheckedBillPage[]> {
  return useServiceQuery(['billPages', receiptId], (services) =>
    listCheckedPages(services, receiptId),
  );
}

/** The size has the picture's proportions. */
export function usePictureSize(uri: string): UseQueryResult<Size> {
  return useServiceQuery(
    ['pictureSize', uri],
    ({ imageProcessor }) => imageProcessor.measurePicture(uri),
    { staleTime: 'static' },
  );
}

/** Returns a function that removes a page and offers Undo. */
export function useRemovePage(): (page: CheckedBillPage) => void {
  const { t } = useTranslation();

  const { mutate: undoRemoval } = useAction(async (services, page: CheckedBillPage) => {
    const refusal = await undoPageRemoval(services, page);
    if (refusal) showToast(t(`bill.refusal.${refusal}`));
  });

  const { mutate } = useAction(async (services, page: CheckedBillPage) => {
    await removePage(services, page);
    showToast(t('bill.pageRemoved'), { label: t('common.undo'), onPress: () => undoRemoval(page) });
  });
  return mutate;
}

export function useEditPicture(receiptId: string, pageId: string): ActionResult<PictureEdit> {
  const queryClient = useQueryClient();

  return useAction(
    async (services, edit: PictureEdit) => {
      await editPicture(services, pageId, edit);
      // Stays pending until the new path is loaded, because the previous file is gone.
      await queryClient.refetchQueries({ queryKey: ['billPages', receiptId] });
    },
    { receiptId },
  );
}
