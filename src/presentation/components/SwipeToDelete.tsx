import { createContext, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityProps } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Screen readers cannot swipe, so the row inside offers the deletion as an accessibility action. */
export const SwipeAccessibilityContext = createContext<
  Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> | undefined
>(undefined);

interface SwipeToDeleteProps {
  /** Resets the swipe when a virtualised list reuses the row for another item. */
  itemId: string;
  onDelete: () => void;
}

/** Reveals a delete button behind the `ListRow` that it wraps. */
export function SwipeToDelete({
  itemId,
  onDelete,
  children,
}: PropsWithChildren<SwipeToDeleteProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [swipedItemId, setSwipedItemId] = useState<string>();
  const [resetCount, setResetCount] = useState(0);
  const label = t('common.delete');

  // Mounting a Swipeable is slow, so a reused row gets a new one only when it was swiped.
  if (swipedItemId !== undefined && swipedItemId !== itemId) {
    setSwipedItemId(undefined);
    setResetCount(resetCount + 1);
  }

  // The button is mounted only in a swiped row, which keeps a long list light.
  const renderActions = () => (
    <View style={styles.actions}>
      {swipedItemId === itemId && (
        <Pressable
          role="button"
          accessibilityLabel={label}
          onPress={() => onDelete()}
          style={styles.button}
        >
          <Icon name="delete" color="onTone" />
          <AppText variant="caption" color="onTone">
            {label}
          </AppText>
        </Pressable>
      )}
    </View>
  );

  return (
    <Swipeable
      key={resetCount}
      overshootRight={false}
      renderRightActions={renderActions}
      childrenContainerStyle={styles.row}
      onSwipeableOpenStartDrag={() => setSwipedItemId(itemId)}
      onSwipeableClose={() => setSwipedItemId(undefined)}
    >
      <SwipeAccessibilityContext
        value={{
          accessibilityActions: [{ name: 'delete', label }],
          onAccessibilityAction: () => onDelete(),
        }}
      >
        {children}
      </SwipeAccessibilityContext>
    </Swipeable>
  );
}

const useStyles = createThemedStyles(theme => ({
  row: { backgroundColor: theme.surface },
  actions: { width: 88 },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: theme.error },
}));
