import type { Currency } from '@portal/contract';
import { IANAZone } from 'luxon';
import { currencyDigits } from '../../billing/currencies';
import { invalid } from '../../refusal';

export function checkedCurrency(currency: string): Currency {
  const digits = currencyDigits(currency);
  if (digits === undefined) throw invalid('currency', 'currencyUnknown');
  return { currency, currencyDigits: digits };
}

/** Takes "america/new york" as well. A name that differs by more than letter case is kept as typed. */
export function checkedTimezone(typed: string): string {
  const name = typed.replaceAll(' ', '_');
  if (!IANAZone.isValidZone(name)) throw invalid('timezone', 'timezoneUnknown');
  const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions();
  return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
}
