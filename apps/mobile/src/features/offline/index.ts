export { OfflinePrefetch } from './components/offline-prefetch';
