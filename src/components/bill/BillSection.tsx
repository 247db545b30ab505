import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { DateField } from '@/components/editor/DateField';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LoadError } from '@/components/ui/LoadError';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useBillPages } from '@/hooks/bill/useBillPages';
import { usePageSources } from '@/hooks/bill/usePageSources';
import { useEditorParams } from '@/hooks/editor/useEditorParams';
import { useBreakpoints } from '@/hooks/ui/useBreakpoints';
import { layout } from '@/styles/layout';
import { colors } from '@/styles/theme';

import { AddPageSheet } from './AddPageSheet';
import { LargePage } from './LargePage';
import { NoPages } from './NoPages';
import { PageFaultNotice } from './PageFaultNotice';
import { PageGrid } from './PageGrid';

export function BillSection(): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useBreakpoints();
  const { receiptId } = useEditorParams();
  const { data: pages = [], isSuccess, isError, refetch } = useBillPages(receiptId);
  const { openSource, isAdding, refusals, clearRefusals } = usePageSources(receiptId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [firstPage] = pages;
  const isPreparing = isAdding || pages.some(({ state }) => state === 'preparing');

  return (
    <>
      {/* The progress is beside the title, so that the fields below do not move when it ends. */}
      <SectionTitle
        title={t('editor.bill')}
        trailing={
          isPreparing && (
            <>
              <ActivityIndicator color={colors.accentText} aria-hidden />
              <AppText variant="caption" color="mutedText">
                {t('bill.preparing')}
              </AppText>
            </>
          )
        }
      />
      <Card style={isWide && layout.grow}>
        {isError && <LoadError onRetry={refetch} />}
        {isSuccess && !firstPage && <NoPages onSelect={openSource} />}
        {firstPage && isWide && <LargePage key={firstPage.id} page={firstPage} />}
        {firstPage && <PageGrid pages={pages} onAddPage={() => setIsSheetOpen(true)} />}
        {pages.map((page, index) => (
          <PageFaultNotice key={page.id} page={page} pageNumber={index + 1} />
        ))}
        {refusals.map((refusal) => (
          <Notice
            key={refusal}
            tone="danger"
            message={t(`bill.refusal.${refusal}`)}
            onDismiss={clearRefusals}
          />
        ))}
        <DateField photoDate={pages.find(({ takenOn }) => takenOn)?.takenOn ?? null} />
      </Card>
      {isSheetOpen && <AddPageSheet onSelect={openSource} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
