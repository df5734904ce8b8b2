export type NetworkErrorCode = 'reconnectTimeout' | 'imageShareFailed';
