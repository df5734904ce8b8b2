import { AppError } from '../../../domain/errors';
import type { ViewRef } from '../../../domain/platform/view-capture';
import type { AppContext } from '../../app-context';

/** Opens the share sheet with a PNG image of the view. */
export async function shareViewImage({ platform }: AppContext, viewRef: ViewRef): Promise<void> {
  const { viewCapture, shareSheet } = platform;
  try {
    const uri = await viewCapture.captureImage(viewRef);
    await shareSheet
      .shareFile({ uri, mimeType: 'image/png' })
      .finally(() => viewCapture.releaseImage(uri));
  } catch {
    throw new AppError('imageShareFailed', 'View could not be captured or shared');
  }
}
