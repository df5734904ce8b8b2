import type { RefObject } from 'react';
import type { View } from 'react-native';

/** The view needs `collapsable={false}`, or it may have no native counterpart. */
export type ViewRef = RefObject<View | null>;

export interface ViewCapturePlatform {
  viewCapture: {
    /** Draws the view into a temporary PNG file, and resolves to its URI. */
    captureImage(viewRef: ViewRef): Promise<string>;
    /** Deletes a file that `captureImage` created. */
    releaseImage(uri: string): void;
  };
}
