import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { type SuggestionProps, useSuggestions } from '@/hooks/favourites/useSuggestions';
import { spacing } from '@/styles/theme';

export function SuggestionList({ request, onSelect }: SuggestionProps): ReactElement | null {
  const suggestions = useSuggestions(request);
  if (suggestions.length === 0) return null;

  return (
    <View style={styles.list}>
      {suggestions.map((suggestion, index) => (
        // Keyed by index, so that a keystroke updates the rows instead of mounting new ones.
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <ListRow
            leading={
              suggestion.favouriteId ? (
                <Icon name="star" color="accentStrong" />
              ) : (
                <Icon name="time-outline" color="mutedText" />
              )
            }
            title={suggestion.label}
            subtitle={suggestion.detail}
            onPress={() => onSelect(suggestion)}
            style={styles.row}
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -spacing.xs, paddingHorizontal: spacing.md },
  row: { gap: spacing.sm, paddingVertical: 6 },
});
