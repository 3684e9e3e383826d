import {normalizeDigits} from '@domain/digits';

const IGNORED_CHARACTERS = /[\u0300-\u036f\-\u2010-\u2015.,/'’#]/g;

/** Folds case, Latin accents, digit scripts and punctuation, so that "dl20270142" finds "DL-2027-0142". */
const normalizeText = text =>
  normalizeDigits(text)
    .normalize('NFD')
    .replace(IGNORED_CHARACTERS, '')
    .toLowerCase();

/** Returns the cases whose name, deal number and address together contain every word of `query`. */
export const searchCases = (cases, query) => {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return cases;
  }
  return cases.filter(({borrowerName, dealNumber, expectedAddress}) => {
    const text = normalizeText(
      `${borrowerName} ${dealNumber} ${expectedAddress}`,
    );
    return words.every(word => text.includes(word));
  });
};
