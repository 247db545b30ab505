import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { layout } from '@/styles/layout';
import { type ColorName, colors, MAX_COMPACT_FONT_SCALE, radii, spacing } from '@/styles/theme';

import { fieldStyles } from './fieldStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const VARIANTS = {
  onHeader: { background: 'headerControl', text: 'headerText', hint: 'headerMutedText' },
  muted: { background: 'surfaceMuted', text: 'text', hint: 'mutedText' },
} satisfies Record<string, Record<string, ColorName>>;

interface SearchFieldProps {
  variant: keyof typeof VARIANTS;
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({
  variant,
  placeholder,
  query,
  onChange,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { background, text, hint } = VARIANTS[variant];
  return (
    <View style={[layout.row, styles.box, { backgroundColor: colors[background] }]}>
      <Icon name="search" color={hint} />
      <TextInput
        role="searchbox"
        aria-label={t('common.search')}
        placeholder={placeholder}
        placeholderTextColor={colors[hint]}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        cursorColor={colors.accentStrong}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[fieldStyles.input, { color: colors[text] }]}
      />
      {query !== '' && (
        <IconButton
          icon="close"
          variant={variant}
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: spacing.lg, paddingRight: spacing.xs, borderRadius: radii.round },
});
