import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useRemovePage } from '@/hooks/bill/useBillPages';
import { useAction } from '@/hooks/useAction';
import type { CheckedBillPage } from '@/interfaces/bill';
import { retryPreparation } from '@/services/bill/preparePages';

interface PageFaultNoticeProps {
  page: CheckedBillPage;
  pageNumber: number;
}

export function PageFaultNotice({ page, pageNumber }: PageFaultNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { id, receiptId, state } = page;
  const removePage = useRemovePage();
  const retry = useAction((services) => retryPreparation(services, id), { receiptId });
  if (state === 'ready' || state === 'preparing') return null;

  const hasOriginal = state === 'failed' || state === 'unreadable';
  return (
    <Notice
      tone="danger"
      message={t(`bill.fault.${state}`, { pageNumber })}
      action={
        hasOriginal
          ? { label: t('common.retry'), onPress: retry.runOnce }
          : { label: t('common.remove'), onPress: () => removePage(page) }
      }
    />
  );
}
