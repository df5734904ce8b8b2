import { configure } from '@testing-library/react-native';
import type * as React from 'react';

// Screens load on first use, so with a cold cache a query also waits for their transformation.
configure({ asyncUtilTimeout: 60_000 });

// Router replies arrive outside act() at any time, as they do on a phone.
beforeAll(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

// Jest has no layout, so FlashList is given the sizes of a phone screen and a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// Jest paints nothing, so a list is loaded on mount. A later `onLoad` would remount a found row.
jest.mock('@shopify/flash-list/dist/recyclerview/hooks/useOnLoad', () => {
  const { useLayoutEffect } = jest.requireActual<typeof React>('react');
  const hooks = jest.requireActual<{ useOnListLoad: (manager: unknown) => unknown }>(
    '@shopify/flash-list/dist/recyclerview/hooks/useOnLoad',
  );
  return {
    ...hooks,
    useOnListLoad(manager: unknown, onLoad?: () => void) {
      // eslint-disable-next-line react-hooks/exhaustive-deps -- only on mount
      useLayoutEffect(() => onLoad?.(), []);
      return hooks.useOnListLoad(manager);
    },
  };
});

// The sheet and chart libraries leave timeouts running after unmount, which would fail the next file.
const timeouts: NodeJS.Timeout[] = [];
globalThis.setTimeout = new Proxy(setTimeout, {
  apply(target, thisArgument, args) {
    const timeout = Reflect.apply(target, thisArgument, args) as NodeJS.Timeout;
    timeouts.push(timeout);
    return timeout;
  },
});
afterAll(() => timeouts.forEach(timeout => clearTimeout(timeout)));
