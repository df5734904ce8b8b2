import { SoapFault } from './core/soap';

export function parseBoolean(text: string): boolean {
  if (text !== '0' && text !== '1') {
    throw new SoapFault(402);
  }
  return text === '1';
}

/** Resolves an index argument. Anything but the index of an item is fault 713. */
export function getItemAt<T>(items: T[], indexText: string): T {
  const item = /^\d+$/.test(indexText) ? items[Number(indexText)] : undefined;
  if (item === undefined) {
    throw new SoapFault(713);
  }
  return item;
}
