import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { CheckedBillPage } from '@/interfaces/bill';
import { layout } from '@/styles/layout';
import { colors, spacing } from '@/styles/theme';

import { PagePicture } from './PagePicture';

function ThumbnailContent({ page: { kind, state, uri } }: { page: CheckedBillPage }): ReactElement {
  if (state === 'preparing') return <ActivityIndicator color={colors.accentText} aria-hidden />;
  if (!uri) return <Icon name="alert-circle" size={26} color="danger" />;
  if (kind === 'picture') return <PagePicture source={uri} style={StyleSheet.absoluteFill} />;

  return (
    <>
      <Icon name="document-text-outline" size={26} />
      <AppText variant="tile" isCompact>
        PDF
      </AppText>
    </>
  );
}

/** Fills its parent. */
export function PageThumbnail({ page }: { page: CheckedBillPage }): ReactElement {
  const hasFault = page.state !== 'ready' && page.state !== 'preparing';

  return (
    <View style={[layout.centered, styles.thumbnail, hasFault && styles.fault]}>
      <ThumbnailContent page={page} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding leaves room for the page number.
  thumbnail: { flex: 1, paddingBottom: spacing.xl, backgroundColor: colors.background },
  fault: { backgroundColor: colors.dangerTint },
});
