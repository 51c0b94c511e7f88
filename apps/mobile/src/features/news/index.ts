export const LatestNewsSection = (): null => null;
export { newsQuery } from './lib/queries';
