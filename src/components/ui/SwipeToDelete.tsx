import { useRecyclingState } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { colors } from '@/styles/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SwipeToDeleteProps {
  /** The row closes when a list recycles it for another item. */
  itemId: string;
  deleteLabel: string;
  onDelete: () => void;
  /** `isOpen` is true from the start of the swipe, so that the row can ignore its press. */
  children: (isOpen: boolean) => ReactNode;
}

export function SwipeToDelete({
  itemId,
  deleteLabel,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useRecyclingState(false, [itemId]);

  useLayoutEffect(() => swipeableRef.current?.reset(), [itemId]);

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      childrenContainerStyle={styles.row}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      renderRightActions={() => (
        <Touchable
          aria-label={deleteLabel}
          aria-hidden={!isOpen}
          disabled={!isOpen}
          onPress={onDelete}
          style={styles.action}
        >
          <Icon name="trash-outline" color="onDanger" />
          <AppText variant="tile" color="onDanger" isCompact>
            {t('common.delete')}
          </AppText>
        </Touchable>
      )}
    >
      {children(isOpen)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.surface },
  action: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
});
