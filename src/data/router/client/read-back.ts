import { AppError, rethrowAsOutcomeUnknown } from '../../../domain/errors';

/** Returns the state that `reading` finds after a write, provided that it shows the write. */
export async function readBack<T>(
  reading: Promise<T>,
  isApplied: (state: T) => boolean = () => true,
): Promise<T> {
  const state = await reading.catch(rethrowAsOutcomeUnknown);
  if (!isApplied(state)) {
    throw new AppError('writeNotApplied', 'Router still reports the state from before the write');
  }
  return state;
}
