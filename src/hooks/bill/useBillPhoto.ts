import { useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAction } from '@/hooks/useAction';
import { useServices } from '@/providers/ServicesProvider';
import {
  attachPhoto,
  type BillPhoto,
  findBillPhoto,
  type PhotoSource,
  pickLibraryPhoto,
} from '@/services/bill/photos';

interface BillPhotoState {
  /** `undefined` while loading. */
  photo: BillPhoto | undefined;
  isAttaching: boolean;
  hasAttachFailed: boolean;
}

/** Also reflects a photo that another screen is attaching. */
export function useBillPhoto(receiptId: string): BillPhotoState {
  const services = useServices();
  const { data: photo } = useQuery({
    queryKey: ['billPhoto', receiptId],
    queryFn: () => findBillPhoto(services, receiptId),
  });
  const attachStatus = useMutationState({
    filters: { mutationKey: ['attachPhoto', receiptId] },
    select: ({ state }) => state.status,
  }).at(-1);
  return {
    photo,
    isAttaching: attachStatus === 'pending',
    hasAttachFailed: attachStatus === 'error',
  };
}

export function useAttachPhoto(receiptId: string): (source: PhotoSource) => void {
  const queryClient = useQueryClient();
  const { runOnce } = useAction(
    async (services, source: PhotoSource) => {
      await attachPhoto(services, receiptId, source);
      // Stays pending until the new photo is loaded, so that the previous state does not flash.
      await queryClient.refetchQueries({ queryKey: ['billPhoto', receiptId] });
    },
    { mutationKey: ['attachPhoto', receiptId], receiptId, hasInlineError: true },
  );
  return runOnce;
}

export function usePickLibraryPhoto(
  receiptId: string,
  onPick: (source: PhotoSource) => void,
): () => void {
  const { runOnce } = useAction(
    async (services) => {
      const uri = await pickLibraryPhoto(services, receiptId);
      if (uri) onPick({ uri, rotationDegrees: 0 });
    },
    { receiptId },
  );
  return runOnce;
}
