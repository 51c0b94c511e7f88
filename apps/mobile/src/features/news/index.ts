export { LatestNewsSection } from './components/latest-news-section';
export { newsQuery } from './lib/queries';
