/** A shorter name fits the header whole. */
const MAX_FULL_LENGTH = 24;
const LEGAL_FORM = /^садоводческое некоммерческое товарищество/i;
const ABBREVIATION = /^[А-ЯЁ]{3}(?= )/;
const QUOTED_NAME = /«.+»|".+"/;

/** Reduces a long legal name to its abbreviated form and its quoted part, which is what members call it. */
export function shortenAssociationName(name: string): string {
  if (name.length <= MAX_FULL_LENGTH) return name;
  const abbreviated = name.replace(LEGAL_FORM, 'СНТ');
  const quotedName = QUOTED_NAME.exec(abbreviated)?.[0];
  if (!quotedName) return abbreviated;
  return [ABBREVIATION.exec(abbreviated)?.[0], quotedName].filter(Boolean).join(' ');
}
