import { buildPreviewBundle } from '../../dev/server/bundler';
import { PREVIEW_BUNDLE_FILE } from '../../dev/server/built-preview';

export default async function buildBundle() {
  await buildPreviewBundle(PREVIEW_BUNDLE_FILE);
}
