import {parsePhoneNumberFromString} from 'libphonenumber-js/min';

/** Groups an E.164 number for reading. An unknown country code leaves it unchanged. */
export const formatPhone = phone =>
  parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
