import { createContext, useContext, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';
import { ListLayoutContext } from './GroupedList';
import { SwipeGesture, type SwipeToDeleteProps } from './SwipeGesture';

interface SwipeState {
  /** A swiped row ignores presses, also the one that became the swipe. */
  isSwiped: boolean;
  /** Screen readers cannot swipe, so the row offers the deletion as an accessibility action. */
  accessibilityProps?: Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>;
}

export const SwipeContext = createContext<SwipeState>({ isSwiped: false });

/** Reveals a delete button behind the `ListRow` of a `GroupedList`. */
export function SwipeToDelete({ children, ...props }: PropsWithChildren<SwipeToDeleteProps>) {
  const { t } = useTranslation();
  const [isSwiped, setIsSwiped] = useState(false);
  // Gestures are slow to mount, so the first rows are painted without them.
  const isListLaidOut = useContext(ListLayoutContext);
  const accessibilityProps = {
    accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
    onAccessibilityAction: () => props.onDelete(),
  };

  return (
    <SwipeContext value={{ isSwiped, ...(!props.isDisabled && { accessibilityProps }) }}>
      {isListLaidOut ? (
        <SwipeGesture {...props} isSwiped={isSwiped} setIsSwiped={setIsSwiped}>
          {children}
        </SwipeGesture>
      ) : (
        children
      )}
    </SwipeContext>
  );
}
