import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MealSummary } from '@/components/receipts/MealSummary';
import { SigningArea } from '@/components/signature/SigningArea';
import { SigningCityCard } from '@/components/signature/SigningCityCard';
import { SigningNotes } from '@/components/signature/SigningNotes';
import { Card } from '@/components/ui/Card';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { StackHeader } from '@/components/ui/StackHeader';
import { useSigningPreview } from '@/hooks/receipts/useReceipt';
import { useSignReceipt } from '@/hooks/receipts/useSignReceipt';
import { useBreakpoints } from '@/hooks/ui/useBreakpoints';
import type { ScreenProps } from '@/navigation/routes';
import type { SigningPreview } from '@/services/receipts/signingPreview';
import { spacing } from '@/styles/theme';

function SignatureContent({ receipt, signingCity, notes }: SigningPreview): ReactElement {
  const { t } = useTranslation();
  const { isShort, isWide } = useBreakpoints();
  const signing = useSignReceipt(receipt.id, signingCity);
  const hasNotes = notes.length > 0;
  const hasOccasionNote = notes.some(({ type }) => type === 'vagueOccasion');
  const noteViews = <SigningNotes receiptId={receipt.id} notes={notes} />;

  return (
    <>
      <StackHeader
        title={t('signature.title')}
        subtitle={t('signature.subtitle', { count: notes.length })}
      />
      <SigningArea signerName={receipt.hostName} signing={signing}>
        {isShort ? (
          noteViews
        ) : (
          <Card style={styles.card}>
            <MealSummary values={receipt} isOccasionHidden={hasOccasionNote} />
            {noteViews}
          </Card>
        )}
        <SigningCityCard signing={signing} isCompact={hasNotes && !isWide} />
      </SigningArea>
    </>
  );
}

export function SignatureScreen({ route }: ScreenProps<'Signature'>): ReactElement {
  const query = useSigningPreview(route.params.receiptId);

  return (
    <ScreenLoader query={query}>{(preview) => <SignatureContent {...preview} />}</ScreenLoader>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
