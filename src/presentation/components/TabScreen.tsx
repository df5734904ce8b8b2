import type { PropsWithChildren } from 'react';
import { ConnectionBanner } from './connection/ConnectionBanner';
import { ScreenFrame } from './ScreenFrame';
import { TabHeader, type TabHeaderProps } from './TabHeader';

/** A tab's first screen. */
export function TabScreen({ children, ...headerProps }: PropsWithChildren<TabHeaderProps>) {
  return (
    <ScreenFrame hasTabBar header={<TabHeader {...headerProps} />}>
      <ConnectionBanner />
      {children}
    </ScreenFrame>
  );
}
