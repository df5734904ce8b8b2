import { AppError } from '../../../domain/errors';
import type { AppContext } from '../../app-context';

export async function countPdfPages(app: AppContext, uri: string): Promise<number> {
  const pageCount = await app.platform.imageDecoder.countPdfPages(uri).catch((error: Error) => {
    const code = /password/i.test(error.message) ? 'faxPdfEncrypted' : 'faxPdfDamaged';
    throw new AppError(code, 'PDF could not be opened');
  });
  if (pageCount === 0) {
    throw new AppError('faxPdfDamaged', 'PDF has no page');
  }
  return pageCount;
}
