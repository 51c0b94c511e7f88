export { useRefreshControl as useInvertedRefreshControl } from '@/shared/components/screen/use-refresh-control';
