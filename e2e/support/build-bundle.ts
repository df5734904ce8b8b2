import { PREVIEW_BUNDLE_FILE } from '../../dev/server/built-preview';
import { buildPreviewBundle } from '../../dev/server/bundler';

export default async function buildBundle() {
  await buildPreviewBundle(PREVIEW_BUNDLE_FILE);
}
