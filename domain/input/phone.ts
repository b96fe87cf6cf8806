import {parsePhoneNumberFromString} from 'libphonenumber-js/mobile';
import {accepted, refused, type Parsed} from './parsed';
import {tidyFigures} from './text';

/** An Indian mobile number, as E.164. */
export function parsePhone(text: string): Parsed<string> {
  const typed = tidyFigures(text);
  if (typed === '') return refused('Enter a mobile number.');

  const number = parsePhoneNumberFromString(typed, 'IN');
  if (number && number.countryCallingCode !== '91') {
    return refused('Only Indian mobile numbers (+91) work with Chowk.');
  }
  if (number?.nationalNumber.length !== 10 || number.ext) {
    return refused('A mobile number has 10 digits.');
  }
  return number.getType() === 'MOBILE'
    ? accepted(number.number)
    : refused('That is not a mobile number. Check its first digits.');
}

/** "+91 98765 43210". */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
