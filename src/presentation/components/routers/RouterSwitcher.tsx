import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { Router } from '../../../domain/routers/router';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useActiveRouter, useApp } from '../../hooks/useApp';
import { useAppNavigation } from '../../navigation/routes';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { RouterMenu } from './RouterMenu';
import { RouterOption } from './RouterOption';

/** Names the active router above a tab's title, and opens the list of routers. */
export function RouterSwitcher() {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useAppNavigation();
  const activeRouter = useActiveRouter();
  const routers = useStore(app.routers);
  const [isOpen, setIsOpen] = useState(false);
  const [menuRouter, setMenuRouter] = useState<Router>();

  function closeAndRun(action: () => void) {
    setIsOpen(false);
    action();
  }

  return (
    <>
      <Touchable
        aria-label={t('routers.switchRouter', { name: activeRouter.name })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon name="router" color="primary" size={16} />
        <AppText
          variant="label"
          color="primary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.label}
        >
          {`${activeRouter.name} · ${activeRouter.model}`}
        </AppText>
        <Icon name="expand-more" color="primary" size={18} />
      </Touchable>
      {isOpen && (
        <BottomSheet title={t('routers.switcherTitle')} onClose={() => setIsOpen(false)}>
          {routers.map(router => (
            <RouterOption
              key={router.id}
              router={router}
              connectionState={app.connections.getConnection(router.id).state}
              isSelected={router.id === activeRouter.id}
              onSelect={() => closeAndRun(() => app.selectedRouterId.setState(router.id))}
              onOpenMenu={() => closeAndRun(() => setMenuRouter(router))}
            />
          ))}
          <ActionButton
            variant="tinted"
            icon="add"
            label={t('routers.add')}
            onPress={() => closeAndRun(() => navigation.navigate('Setup'))}
          />
        </BottomSheet>
      )}
      <RouterMenu router={menuRouter} onClose={() => setMenuRouter(undefined)} />
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target extends over the title below it.
  button: {
    zIndex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    marginBottom: -20,
    paddingBottom: 14,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
