import { pathForGroup, writeFile } from '@dr.pogodin/react-native-fs';
import Shortcuts from '@rn-org/react-native-shortcuts';
import type { AppShortcut, WidgetsPlatform } from '../../domain/platform/widgets';

const APP_GROUP = 'group.app.boxline';

/** `iconName` is an Android drawable, and `symbolName` is an SF Symbol. */
const SHORTCUT_ICONS: Record<AppShortcut['icon'], { iconName: string; symbolName: string }> = {
  missedCalls: { iconName: 'shortcut_missed_calls', symbolName: 'phone.arrow.down.left' },
  voicemail: { iconName: 'shortcut_voicemail', symbolName: 'recordingtape' },
  guestQr: { iconName: 'shortcut_guest_qr', symbolName: 'qrcode' },
  favorite: { iconName: 'shortcut_favorite', symbolName: 'star' },
};

export const nativeWidgetsPlatform: Omit<WidgetsPlatform, 'widgetHost'> = {
  widgetSnapshot: {
    async write(json) {
      await writeFile(`${await pathForGroup(APP_GROUP)}/widget-snapshot.json`, json, 'utf8');
    },
  },

  // A shortcut's id is its URL.
  shortcutMenu: {
    async replaceShortcuts(shortcuts) {
      await Shortcuts.removeAllShortcuts();
      for (const { url, title, icon } of shortcuts) {
        await Shortcuts.addShortcut({ id: url, title, ...SHORTCUT_ICONS[icon] });
      }
    },
    getInitialUrl: async () => (await Shortcuts.getInitialShortcutId()) ?? undefined,
    subscribe: onUrl => void Shortcuts.addOnShortcutUsedListener(onUrl),
  },
};
