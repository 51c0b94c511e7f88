export { PushBanner } from './components/push-banner';
export { startLiveUpdates } from './lib/live-updates';
