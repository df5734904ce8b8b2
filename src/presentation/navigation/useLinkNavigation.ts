import type { NavigationContainerRef, NavigatorScreenParams } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { AppLink } from '../../domain/links/app-link';
import { getPendingLinkStore } from '../../infrastructure/services/app/links.service';
import { useApp } from '../hooks/useApp';
import { ActiveRouterIdContext } from '../providers/contexts';
import { useToast } from '../providers/ToastProvider';
import type { StackParamList, TabParamList } from './routes';

function getDestination(
  link: AppLink,
): [keyof TabParamList, NavigatorScreenParams<StackParamList>] {
  switch (link.target) {
    case 'calls':
      return ['CallsTab', { screen: 'Calls' }];
    case 'missed-calls':
      return ['CallsTab', { screen: 'Calls', params: { filter: 'missed' } }];
    case 'live-calls':
      return ['CallsTab', { screen: 'CallMonitor' }];
    case 'diversions':
      return ['CallsTab', { screen: 'Diversions' }];
    case 'caller':
      return ['CallsTab', { screen: 'Caller', params: { number: link.itemId } }];
    case 'voicemail':
      return ['CallsTab', { screen: 'Voicemail', params: { voicemailId: link.itemId } }];
    case 'fax':
      return ['CallsTab', { screen: 'FaxViewer', params: { faxId: link.itemId } }];
    case 'guest-access':
      return ['NetworkTab', { screen: 'GuestAccess' }];
    case 'smart-home':
      return ['SmartHomeTab', { screen: 'SmartHome' }];
    case 'smart-device':
      return ['SmartHomeTab', { screen: 'SmartDevice', params: { ain: link.itemId } }];
  }
}

/** Shows the pending link: first its router, and in the next render its screen. */
export function useLinkNavigation(navigation: NavigationContainerRef<TabParamList>): void {
  const { t } = useTranslation();
  const app = useApp();
  const showToast = useToast();
  const activeRouterId = useContext(ActiveRouterIdContext);
  const { link } = useStore(getPendingLinkStore(app));

  useEffect(() => {
    if (!link) {
      return;
    }
    const hasRouter = app.routers.getState().some(({ id }) => id === link.routerId);
    if (hasRouter && link.routerId !== activeRouterId) {
      app.selectedRouterId.setState(link.routerId);
      return;
    }
    getPendingLinkStore(app).setState({ link: undefined });
    if (hasRouter) {
      const [tab, screen] = getDestination(link);
      // `initial: false` keeps the tab's first screen under the linked one, for Back.
      navigation.navigate(tab, Object.assign(screen, { initial: false, pop: true }));
    } else {
      showToast({ message: t('notifications.routerDeleted'), isError: true });
    }
  }, [app, link, activeRouterId, navigation, showToast, t]);
}
