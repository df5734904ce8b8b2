import { Linking } from 'react-native';
import type { LinkSource } from '../../domain/platform/links';

export const nativeLinks: LinkSource = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? undefined,
  subscribe: onUrl => void Linking.addEventListener('url', ({ url }) => onUrl(url)),
};
