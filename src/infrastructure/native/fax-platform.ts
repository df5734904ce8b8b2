import type { FaxPlatform } from '../../domain/platform/fax';

export const nativeFaxPlatform: FaxPlatform = {};
