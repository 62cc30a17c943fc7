import { Converter } from 'opencc-js/t2cn';

const NON_ASCII_CHARACTER = /[\u0080-\u{10ffff}]/gu;
const COMBINING_AND_INVISIBLE_MARKS = /[\u0300-\u036f]|[\u200b-\u200f\u202a-\u202e]/g;

const foldedCharacters = new Map<string, string>();
let convertToSimplified: ((text: string) => string) | undefined;

// Folding is per character: phrase-based conversion would fold a name and its substring differently.
function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    convertToSimplified ??= Converter({ from: 'hk', to: 'cn' });
    folded = convertToSimplified(
      character.normalize('NFKD').replace(COMBINING_AND_INVISIBLE_MARKS, '').replace('’', "'"),
    );
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/** Removes differences of case, accent, width and Chinese script. For search keys only. */
export function foldText(text: string): string {
  return text.replace(NON_ASCII_CHARACTER, foldCharacter).toLowerCase();
}
