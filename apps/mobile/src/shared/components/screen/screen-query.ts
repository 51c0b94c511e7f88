import { isRecordGone } from '@/shared/api/request-error';

/** The part of a TanStack Query result that the screen states depend on. */
export type ScreenQuery<Data = unknown> = {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  errorUpdateCount: number;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
};

export function hasUsableData<Data>(
  query: ScreenQuery<Data>,
): query is ScreenQuery<Data> & { data: Data } {
  return query.data !== undefined && !isRecordGone(query.error);
}
