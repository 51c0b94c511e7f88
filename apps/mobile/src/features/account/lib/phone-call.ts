import { Linking } from 'react-native';

/** `phone` is the board's free text, so only its first number is dialled, without an extension. */
export function startPhoneCall(phone: string): void {
  const number = /\+?\d[\d\s()\u2010-\u2015-]*/.exec(phone)?.[0].replace(/[^\d+]/g, '');
  // A tablet has no dialler, and the number is on the screen anyway.
  if (number) Linking.openURL(`tel:${number}`).catch(() => undefined);
}
