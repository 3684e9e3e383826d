import {normalizeDigits} from './digits.js';

const E164_PATTERN = /^\+[1-9]\d{6,14}$/;

/**
 * Returns a typed phone number in E.164 format, or null.
 * Only the shape is checked, so that a newly issued prefix is never rejected.
 */
export const normalizePhone = text => {
  const phone = normalizeDigits(text)
    // In "+44 (0)20 …" the trunk prefix is not part of the international number.
    .replace('(0)', '')
    .replace(/[\s().\-\u2010-\u2015]/g, '')
    .replace(/^(00|＋)/, '+');
  return E164_PATTERN.test(phone) ? phone : null;
};
