import type { ViewCapturePlatform } from '../../src/domain/platform/view-capture';
import type { FakePlatform } from '../fakes/fake-platform';

const CAPTURE_PATH = 'captures/view.png';
const PIXEL_RATIO = 3;

async function rasterizeSvg(svg: SVGSVGElement): Promise<Uint8Array> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();
  const canvas = new OffscreenCanvas(image.width * PIXEL_RATIO, image.height * PIXEL_RATIO);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}

/** A browser cannot draw HTML into an image, so this captures only the view's SVG graphic. */
export function createBrowserViewCapturePlatform({
  files,
  viewCapture,
}: FakePlatform): ViewCapturePlatform {
  return {
    viewCapture: {
      ...viewCapture,
      async captureImage({ current }) {
        const svg = current instanceof Element && current.querySelector('svg');
        if (!svg) {
          throw new Error('viewRef has no mounted view with an SVG element');
        }
        await files.write(CAPTURE_PATH, await rasterizeSvg(svg));
        return files.getUri(CAPTURE_PATH);
      },
    },
  };
}
