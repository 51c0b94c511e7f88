export const OfflinePrefetch = (): null => null;
