import { MAX_DESCRIPTION_LENGTH } from '../domain/entries';
import { collapseWhitespace } from '../domain/text';

const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f]/g;

/** Joins the parts in order, without those that another part contains verbatim. */
export function joinDescription(parts: readonly string[]): string {
  const cleanParts = parts
    .map((part) => collapseWhitespace(part.replace(CONTROL_CHARACTERS, ' ')))
    .map((part) => part.slice(0, MAX_DESCRIPTION_LENGTH))
    .filter((part, index, all) => part !== '' && all.indexOf(part) === index);
  return cleanParts
    .filter((part) => !cleanParts.some((other) => other !== part && other.includes(part)))
    .join(' ');
}
