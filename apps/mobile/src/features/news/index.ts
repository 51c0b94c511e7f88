export const LatestNewsSection = (): null => null;
