import type { BranchChoices, Language } from '@portal/contract';
import { currencyDigits } from '../../billing/currencies';

const listed = new Map<Language, BranchChoices>();

function zoneName(timeZone: string, language: Language): string {
  const format = new Intl.DateTimeFormat(language, { timeZone, timeZoneName: 'longGeneric' });
  return format.formatToParts().find(part => part.type === 'timeZoneName')?.value ?? timeZone;
}

function list(language: Language): BranchChoices {
  const names = new Intl.DisplayNames(language, { type: 'currency' });
  return {
    currencies: Intl.supportedValuesOf('currency')
      .filter(code => currencyDigits(code) !== undefined)
      .map(code => ({ code, name: names.of(code) ?? code })),
    timezones: [...new Set(['UTC', ...Intl.supportedValuesOf('timeZone')])].map(id => ({
      id,
      name: zoneName(id, language),
    })),
  };
}

/** The currencies and time zones that a branch can have, with their names. */
export function branchChoices(language: Language): BranchChoices {
  const choices = listed.get(language) ?? list(language);
  listed.set(language, choices);
  return choices;
}
