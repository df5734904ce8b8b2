import { startTestClient } from '../../../../dev/testing/test-client';
import { fetchDownload } from './downloads.api';

test.each(['/download.lua?path=/media/Büro Stick/rec.0.000', '/media/Büro Stick/rec.0.000'])(
  'downloads the path %s',
  async path => {
    const { client, router } = await startTestClient();
    router.downloads.set('/media/Büro Stick/rec.0.000', () => Uint8Array.of(0, 128, 255));

    const content = await fetchDownload(client, path);

    expect([...content]).toEqual([0, 128, 255]);
  },
);
