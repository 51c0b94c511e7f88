/** The preview has no pull gesture, and flips an inverted list twice if it has a refresh control. */
export function useInvertedRefreshControl(): undefined {
  return undefined;
}
