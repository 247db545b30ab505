import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { fieldStyles } from '@/components/ui/fieldStyles';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_BILL_PAGE_COUNT } from '@/constants/limits';
import type { CheckedBillPage } from '@/interfaces/bill';
import { layout } from '@/styles/layout';
import { colors, radii, spacing } from '@/styles/theme';

import { PageThumbnail } from './PageThumbnail';

interface PageGridProps {
  pages: CheckedBillPage[];
  onAddPage: () => void;
}

export function PageGrid({ pages, onAddPage }: PageGridProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.grid}>
      {pages.map((page, index) => (
        <View key={page.id} style={styles.cell}>
          <Touchable
            aria-label={t('bill.viewPage', { pageNumber: index + 1 })}
            aria-busy={page.state === 'preparing'}
            onPress={() =>
              navigation.navigate('Page', { receiptId: page.receiptId, pageId: page.id })
            }
            style={styles.tile}
          >
            <PageThumbnail page={page} />
            <View style={styles.number}>
              <AppText variant="badge" color="headerText" isCentered isCompact>
                {index + 1}
              </AppText>
            </View>
          </Touchable>
        </View>
      ))}
      {pages.length < MAX_BILL_PAGE_COUNT ? (
        <View style={styles.cell}>
          <Touchable
            aria-label={t('bill.addPage')}
            onPress={onAddPage}
            style={[styles.tile, layout.centered, fieldStyles.dashedBox]}
          >
            <Icon name="add" size={24} />
            <AppText variant="tile" isCentered isCompact style={styles.addLabel}>
              {t('bill.addPage')}
            </AppText>
          </Touchable>
        </View>
      ) : (
        <AppText variant="caption" color="mutedText" style={styles.limit}>
          {t('bill.refusal.tooManyPages')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', margin: -spacing.xs },
  cell: { width: '25%', maxWidth: 88, padding: spacing.xs },
  tile: { width: '100%', aspectRatio: 0.78, borderRadius: radii.input, overflow: 'hidden' },
  number: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    minWidth: 20,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.header,
  },
  addLabel: { paddingHorizontal: 2 },
  limit: { flex: 1, padding: spacing.sm },
});
