import type { ViewCapturePlatform } from '../../src/domain/platform/view-capture';
import type { FakeContext } from './fake-phone';

export function createFakeViewCapturePlatform({ activity }: FakeContext): ViewCapturePlatform {
  return {
    viewCapture: {
      captureImage: ({ current }) =>
        current
          ? Promise.resolve('file:///cache/capture.png')
          : Promise.reject(new Error('viewRef has no mounted view')),
      releaseImage: uri => activity.recordActivity('released image', uri),
    },
  };
}
