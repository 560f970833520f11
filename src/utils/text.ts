export const MAX_NAME_LENGTH = 40;
export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 200;

/** Folds case, accents and whitespace. SQLite's NOCASE, LIKE and lower() fold ASCII only. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Counts code points, as SQLite's length() does, so a surrogate pair is one character. */
export function isWithinLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return true;
  return text.length <= maxLength * 2 && Array.from(text).length <= maxLength;
}

/** expo-sqlite on iOS truncates bound text at U+0000, and a lone surrogate has no UTF-8 form. */
export const STORABLE_TEXT = /^[^\0\ud800-\udfff]*$/u;

export function getInitial(name: string): string {
  const [firstCharacter = ''] = name.trim();
  return firstCharacter.toUpperCase();
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
