import isEqual from 'lodash/isEqual';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CropView } from '@/components/bill/CropView';
import { PageContent } from '@/components/bill/PageContent';
import { PictureActions, type PictureTool } from '@/components/bill/PictureActions';
import { DarkScreen } from '@/components/ui/DarkScreen';
import { IconButton } from '@/components/ui/IconButton';
import { useBillPages, useEditPicture, useRemovePage } from '@/hooks/bill/useBillPages';
import { useAction } from '@/hooks/useAction';
import type { PictureEdit } from '@/interfaces/bill';
import type { ScreenProps } from '@/navigation/routes';
import { movePage, sharePdfPage } from '@/services/bill/pages';
import { NO_EDIT, rotateEdit } from '@/utils/pictureEdit';

export function PageScreen({ route, navigation }: ScreenProps<'Page'>): ReactElement {
  const { t } = useTranslation();
  const { receiptId, pageId } = route.params;
  const { data: pages = [] } = useBillPages(receiptId);
  const [isCropping, setIsCropping] = useState(false);
  const editing = useEditPicture(receiptId, pageId);
  const moving = useAction(
    (services, offset: -1 | 1) => movePage(services, { id: pageId, receiptId }, offset),
    { receiptId },
  );
  const sharing = useAction(sharePdfPage, { receiptId });
  const removePage = useRemovePage();

  const index = pages.findIndex(({ id }) => id === pageId);
  const page = pages[index];
  if (!page) return <DarkScreen title={t('editor.bill')}>{null}</DarkScreen>;

  function finishCropping(edit: PictureEdit): void {
    setIsCropping(false);
    if (!isEqual(edit, NO_EDIT)) editing.mutate(edit);
  }

  if (isCropping && page.uri)
    return <CropView photo={{ uri: page.uri, edit: NO_EDIT }} onDone={finishCropping} />;

  const disabled = page.state !== 'ready';
  const pictureTools: PictureTool[] = [
    {
      icon: 'crop',
      label: t('crop.title'),
      disabled: disabled || editing.isPending,
      onPress: () => setIsCropping(true),
    },
    {
      icon: 'refresh',
      label: t('photo.rotate'),
      disabled,
      isRepeatable: true,
      onPress: () => editing.mutate(rotateEdit(NO_EDIT)),
    },
  ];
  const pdfTools: PictureTool[] = [
    {
      icon: 'share-outline',
      label: t('bill.shareOriginal'),
      disabled,
      onPress: () => sharing.runOnce(page),
    },
  ];
  const orderTools: PictureTool[] = [
    {
      icon: 'arrow-back',
      label: t('bill.moveEarlier'),
      disabled: index === 0,
      isRepeatable: true,
      onPress: () => moving.mutate(-1),
    },
    {
      icon: 'arrow-forward',
      label: t('bill.moveLater'),
      disabled: index === pages.length - 1,
      isRepeatable: true,
      onPress: () => moving.mutate(1),
    },
  ];

  return (
    <DarkScreen
      title={t('common.pageOf', { pageNumber: index + 1, pageCount: pages.length })}
      action={
        <IconButton
          icon="trash-outline"
          label={t('bill.removePage')}
          onPress={() => {
            navigation.goBack();
            removePage(page);
          }}
        />
      }
    >
      <PageContent page={page} pageNumber={index + 1} isBeingEdited={editing.isPending} />
      <PictureActions
        hint={page.originalName ?? undefined}
        tools={[
          ...(page.kind === 'pdf' ? pdfTools : pictureTools),
          ...(pages.length > 1 ? orderTools : []),
        ]}
      />
    </DarkScreen>
  );
}
