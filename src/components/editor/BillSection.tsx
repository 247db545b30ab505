import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { type ReactElement, useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { fieldStyles } from '@/components/ui/fieldStyles';
import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Touchable } from '@/components/ui/Touchable';
import { useAttachPhoto, useBillPhoto, usePickLibraryPhoto } from '@/hooks/bill/useBillPhoto';
import { useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
import { useBreakpoints } from '@/hooks/ui/useBreakpoints';
import { layout } from '@/styles/layout';
import { colors, radii, spacing } from '@/styles/theme';

import { DateField } from './DateField';

export function BillSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide, isNarrow } = useBreakpoints();
  const form = useReceiptFormContext();
  const receiptId = form.getValues('id');
  const {
    field: { ref, value, onChange },
    fieldState: { error, invalid },
  } = useController({ control: form.control, name: 'billPhotoUri' });
  const { photo, isAttaching, hasAttachFailed } = useBillPhoto(receiptId);
  const pickLibraryPhoto = usePickLibraryPhoto(receiptId, useAttachPhoto(receiptId));
  const hasThumbnail = value !== null && !isAttaching;
  const isSideBySide = hasThumbnail && !isWide && !isNarrow;

  useEffect(() => {
    if (photo) onChange(photo.uri);
  }, [photo, onChange]);

  function openCamera(): void {
    navigation.navigate('Camera', { receiptId });
  }

  function renderPhotoArea(): ReactElement {
    if (isAttaching) {
      return (
        <View style={styles.placeholder}>
          <ActivityIndicator color={colors.accentText} aria-hidden style={styles.spinner} />
          <AppText color="mutedText">{t('photo.processing')}</AppText>
        </View>
      );
    }
    if (!hasThumbnail) {
      return (
        <View style={[styles.placeholder, invalid && fieldStyles.invalidBox]}>
          <Button
            ref={ref}
            variant="dark"
            icon="camera"
            iconColor="accent"
            label={t('photo.capture')}
            onPress={openCamera}
            style={styles.captureButton}
          />
          <LinkButton
            color="text"
            label={t('photo.chooseFromLibrary')}
            onPress={pickLibraryPhoto}
          />
        </View>
      );
    }
    return (
      <Touchable
        aria-label={t('photo.view')}
        onPress={() => navigation.navigate('Photo', { receiptId })}
        style={[styles.thumbnail, isWide && layout.fill]}
      >
        <Image
          source={photo?.uri}
          accessibilityLabel={t('photo.title')}
          cachePolicy="memory"
          contentFit={isWide ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
    );
  }

  return (
    <>
      <SectionTitle title={t('editor.bill')} />
      <Card style={isWide && layout.fill}>
        {hasAttachFailed && <Notice tone="danger" message={t('photo.attachFailed')} />}
        {photo?.isFileMissing && <Notice tone="danger" message={t('photo.fileMissing')} />}
        <View style={[styles.stack, isSideBySide && styles.sideBySide, isWide && layout.fill]}>
          {renderPhotoArea()}
          {!isAttaching && <FieldError error={error} />}
          <View style={[styles.stack, isSideBySide && layout.fill]}>
            <DateField />
            {hasThumbnail && (
              <View style={layout.buttonRow}>
                <Button
                  variant="muted"
                  isSmall
                  icon="camera-outline"
                  label={t('photo.retake')}
                  onPress={openCamera}
                  style={layout.grow}
                />
                <Button
                  variant="muted"
                  isSmall
                  icon="images-outline"
                  label={t('photo.library')}
                  onPress={pickLibraryPhoto}
                  style={layout.grow}
                />
              </View>
            )}
          </View>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  sideBySide: { flexDirection: 'row' },
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 108,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    borderRadius: radii.input,
  },
  spinner: { marginBottom: spacing.sm },
  captureButton: { marginTop: spacing.lg, paddingHorizontal: spacing.lg },
  thumbnail: {
    minWidth: 84,
    minHeight: 108,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
});
