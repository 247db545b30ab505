import { type Dispatch, memo, type ReactElement, type SetStateAction, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Path, Svg } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import { colors, radii, spacing } from '@/styles/theme';
import {
  buildStrokePath,
  type Drawing,
  extendStroke,
  startStroke,
  type Stroke,
  STROKE_WIDTH,
} from '@/utils/signature';

const MIN_HEIGHT = 180;

interface SignaturePadProps {
  signerName: string;
  /** `null` while the pad is empty. */
  drawing: Drawing | null;
  isEnabled: boolean;
  onChange: Dispatch<SetStateAction<Drawing | null>>;
}

const StrokePath = memo(function StrokePath({ stroke }: { stroke: Stroke }): ReactElement {
  return (
    <Path
      d={buildStrokePath(stroke)}
      fill="none"
      stroke={colors.signatureInk}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

export function SignaturePad({
  signerName,
  drawing,
  isEnabled,
  onChange,
}: SignaturePadProps): ReactElement {
  const { t } = useTranslation();
  const [padSize, measurePad] = useLayoutSize();

  // Without minDistance(0) and onBegin, dots and the start of each stroke would be lost.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('signature')
        .enabled(isEnabled)
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .onBegin(({ x, y }) => {
          Keyboard.dismiss();
          onChange((current) => startStroke(current, { x, y }, padSize));
        })
        .onUpdate(({ x, y }) =>
          onChange((current) => current && extendStroke(current, { x, y }, padSize)),
        ),
    [isEnabled, onChange, padSize],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        role="img"
        accessible
        aria-label={t('signature.pad')}
        accessibilityHint={t('signature.padHint')}
        onLayout={measurePad}
        style={styles.pad}
      >
        <View style={styles.signingArea}>
          {!drawing && (
            <AppText color="mutedText" isCentered isCompact>
              {t('signature.padHint')}
            </AppText>
          )}
        </View>
        <View style={styles.nameArea}>
          <AppText variant="caption" color="mutedText" isCentered isCompact numberOfLines={1}>
            {signerName}
          </AppText>
        </View>
        {drawing && (
          <Svg
            {...padSize}
            viewBox={`0 0 ${drawing.canvasSize.width} ${drawing.canvasSize.height}`}
            style={styles.canvas}
          >
            {drawing.strokes.map((stroke, index) => (
              <StrokePath key={index} stroke={stroke} />
            ))}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: {
    flexGrow: 1,
    flexBasis: MIN_HEIGHT,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  signingArea: {
    flex: 7,
    justifyContent: 'flex-end',
    marginHorizontal: spacing.lg,
    paddingBottom: spacing.xxl,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  nameArea: { flex: 3, padding: spacing.sm },
  canvas: { position: 'absolute', pointerEvents: 'none' },
});
