const WORD_JOINER = '\u2060';
/** "15-16" or "16–30", but not a part of a longer chain such as a phone number. */
const SHORT_RANGE = /(?<![\d-])(\d{1,4}[-–])(?=\d{1,4}(?![\d-]))/g;
/** A shorter word fits its line at the largest text size. */
const LONG_RUSSIAN_WORD = /[а-яё]{15,}/gi;

/** Keeps a plot number or a range of days on one line, where it cannot be misread. */
export function joinRanges(text: string): string {
  return text.replace(SHORT_RANGE, `$1${WORD_JOINER}`);
}

/** Adds soft hyphens. Without them, iOS cuts a word that is wider than its line at any letter. */
export function hyphenateLongWords(text: string): string {
  return text.replace(LONG_RUSSIAN_WORD, (word) => {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Keeps the patterns out of startup.
    const { hyphenateSync } = require('hyphen/ru') as typeof import('hyphen/ru');
    return hyphenateSync(word);
  });
}
