import type { PropsWithChildren, ReactNode } from 'react';
import { BackButton } from './BackButton';
import { ConnectionBanner } from './connection/ConnectionBanner';
import { ScreenFrame } from './ScreenFrame';
import { StackHeader } from './StackHeader';

interface StackScreenProps {
  title: string;
  /** One `IconButton`. Further actions go into a menu. */
  action?: ReactNode;
  footer?: ReactNode;
  /** For screens that work without the router. */
  hidesConnectionBanner?: boolean;
}

/** A screen above a tab's first screen, with a back button and a centred title. */
export function StackScreen({
  title,
  action,
  footer,
  hidesConnectionBanner,
  children,
}: PropsWithChildren<StackScreenProps>) {
  const header = <StackHeader leading={<BackButton />} title={title} action={action} />;

  return (
    <ScreenFrame header={header} footer={footer}>
      {!hidesConnectionBanner && <ConnectionBanner />}
      {children}
    </ScreenFrame>
  );
}
