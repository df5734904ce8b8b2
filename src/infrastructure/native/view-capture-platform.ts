import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { ViewCapturePlatform } from '../../domain/platform/view-capture';

export const nativeViewCapturePlatform: ViewCapturePlatform = {
  viewCapture: {
    // iOS returns a path without `file://`. The share sheet adapter accepts both forms.
    captureImage: viewRef => captureRef(viewRef, { format: 'png', result: 'tmpfile' }),
    releaseImage: releaseCapture,
  },
};
