import { truncateText } from './text';

/** More than two lines hold on any screen, and short enough for a screen reader to speak. */
const MAX_PREVIEW_LENGTH = 240;

/** The start of a long text as one paragraph, for a row that shows a line or two of it. */
export function createPreview(text: string): string {
  return truncateText(text.replace(/\s+/g, ' '), MAX_PREVIEW_LENGTH);
}
