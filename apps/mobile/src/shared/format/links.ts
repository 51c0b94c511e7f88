/** A run of a text; `url` is set when the run is a link. */
export type TextPart = { text: string; url?: string };

const WEB_LINK = /(?:https?:\/\/|www\.)[a-zа-яё\d][^\s<>«»"“”„]*/;
const SEPARATOR = /[ \u00A0\u202F()\-\u2010-\u2015]{0,3}/;
// Russian area and mobile codes start with 3, 4, 8 or 9, which rules out most sums and lists.
const NATIONAL_NUMBER = `[3489]\\d\\d(?:${SEPARATOR.source}\\d){7}`;
const PHONE_NUMBER = `(?:(?:\\+ ?7|[78])${SEPARATOR.source}|\\((?=\\d{3,5}\\))|(?=9\\d\\d-))${NATIONAL_NUMBER}(?!\\d)`;
const LINK_PATTERN = new RegExp(`(${WEB_LINK.source})|(?<![\\d+])${PHONE_NUMBER}`, 'gi');

const TRAILING_PUNCTUATION = ".,;:!?…'’—–";
const NATIONAL_NUMBER_LENGTH = 10;

/** Splits `text` at its web links and Russian phone numbers. The parts join back into `text`. */
export function splitLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let offset = 0;
  for (const match of text.matchAll(LINK_PATTERN)) {
    const link = match[1] ? createWebLink(match[1]) : createPhoneLink(match[0]);
    parts.push({ text: text.slice(offset, match.index) }, link);
    offset = match.index + link.text.length;
  }
  parts.push({ text: text.slice(offset) });
  return parts.filter((part) => part.text !== '');
}

/** The `tel:` URL of the first Russian number in `phone`, or else of its digits as they are. */
export function getPhoneUrl(phone: string): string {
  const link = splitLinks(phone).find(({ url }) => url?.startsWith('tel:'));
  return link?.url ?? `tel:${phone.replace(/[^\d+]/g, '')}`;
}

function createPhoneLink(text: string): TextPart {
  return { text, url: `tel:+7${text.replace(/\D/g, '').slice(-NATIONAL_NUMBER_LENGTH)}` };
}

function createWebLink(candidate: string): TextPart {
  let text = candidate;
  while (endsWithPunctuation(text)) text = text.slice(0, -1);
  return { text, url: /^www\./i.test(text) ? `https://${text}` : text };
}

/** A closing bracket belongs to the link only if the link also opens one. */
function endsWithPunctuation(text: string): boolean {
  if (text.endsWith(')')) return !text.includes('(') || text.endsWith('))');
  if (text.endsWith(']')) return !text.includes('[');
  return TRAILING_PUNCTUATION.includes(text.slice(-1));
}
