import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Chevron } from '@/components/ui/Chevron';
import { Divider } from '@/components/ui/Divider';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { PageSource } from '@/hooks/bill/usePageSources';
import { spacing } from '@/styles/theme';

const SOURCES: [PageSource, IconName][] = [
  ['camera', 'camera-outline'],
  ['library', 'images-outline'],
  ['pdf', 'document-text-outline'],
];

interface AddPageSheetProps {
  onSelect: (source: PageSource) => void;
  onClose: () => void;
}

export function AddPageSheet({ onSelect, onClose }: AddPageSheetProps): ReactElement {
  const { t } = useTranslation();

  function selectSource(source: PageSource): void {
    onClose();
    onSelect(source);
  }

  return (
    <Sheet title={t('bill.addPage')} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText color="mutedText" style={styles.hint}>
          {t('bill.addPageHint')}
        </AppText>
        {SOURCES.map(([source, icon], index) => (
          <Fragment key={source}>
            {index > 0 && <Divider />}
            <ListRow
              leading={<Avatar icon={icon} />}
              title={t(`bill.source.${source}`)}
              subtitle={t(`bill.sourceHint.${source}`)}
              trailing={<Chevron />}
              onPress={() => selectSource(source)}
            />
          </Fragment>
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: 0 },
  hint: { marginBottom: spacing.sm },
});
