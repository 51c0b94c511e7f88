/** Its no-break space tells it from a middle dot that a user has typed. */
export const DETAIL_SEPARATOR = '\u00A0· ';

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}

/** Cuts by code points, as the server counts, so that a surrogate pair is never split. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, Math.max(maxLength, 0)).join('');
}
