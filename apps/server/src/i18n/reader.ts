import {
  type Currency,
  type Day,
  type DayStyle,
  formatDay,
  formatMoney,
  type Language,
  LANGUAGES,
  type Problem,
} from '@portal/contract';
import { problemsEn } from '@portal/contract/messages/en';
import { problemsEs } from '@portal/contract/messages/es';
import acceptLanguage from 'accept-language-parser';
import i18next from 'i18next';
import { type Catalogue, CATALOGUES } from './catalogue';

const problems = i18next.createInstance();
void problems.init({
  initAsync: false,
  resources: { en: { translation: problemsEn }, es: { translation: problemsEs } },
  interpolation: { escapeValue: false },
});

/** Words messages, money and days for whoever made a request. */
export class Reader {
  readonly language: Language;
  readonly locale: string;

  constructor(acceptLanguageHeader = '') {
    const wishes = acceptLanguage.parse(acceptLanguageHeader.toLowerCase().slice(0, 200));
    const wish = wishes.find(({ code }) => LANGUAGES.includes(code as Language));
    this.language = (wish?.code as Language | undefined) ?? 'en';
    const region = /^([a-z]{2}|419)$/.test(wish?.region ?? '') ? `-${wish?.region}` : '';
    this.locale = this.language + region;
  }

  get words(): Catalogue {
    return CATALOGUES[this.language];
  }

  problem({ key, params }: Problem): string {
    return problems.t(key, { lng: this.language, replace: params });
  }

  money(amount: number, unit: Currency): string {
    return formatMoney(amount, unit, this.locale);
  }

  day(day: Day, style?: DayStyle): string {
    return formatDay(day, this.locale, style);
  }
}
