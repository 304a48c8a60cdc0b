import type { Language } from '@portal/contract';

/** Each namespace is fetched, in one language, when a screen first asks for it. */
export const catalogues = {
  common: { en: () => import('./en/common'), es: () => import('./es/common') },
  home: { en: () => import('./en/home'), es: () => import('./es/home') },
  credits: { en: () => import('./en/credits'), es: () => import('./es/credits') },
  auth: { en: () => import('./en/auth'), es: () => import('./es/auth') },
  account: { en: () => import('./en/account'), es: () => import('./es/account') },
  pay: { en: () => import('./en/pay'), es: () => import('./es/pay') },
  card: { en: () => import('./en/card'), es: () => import('./es/card') },
  cardDesk: { en: () => import('./en/card-desk'), es: () => import('./es/card-desk') },
  proof: { en: () => import('./en/proof'), es: () => import('./es/proof') },
  device: { en: () => import('./en/device'), es: () => import('./es/device') },
  staff: { en: () => import('./en/staff'), es: () => import('./es/staff') },
  spreadsheets: { en: () => import('./en/spreadsheets'), es: () => import('./es/spreadsheets') },
  service: { en: () => import('./en/service'), es: () => import('./es/service') },
  audit: { en: () => import('./en/audit'), es: () => import('./es/audit') },
  problems: {
    en: async () => ({ default: (await import('@portal/contract/messages/en')).problemsEn }),
    es: async () => ({ default: (await import('@portal/contract/messages/es')).problemsEs }),
  },
} satisfies Record<string, Record<Language, () => Promise<{ default: object }>>>;

export type Namespace = keyof typeof catalogues;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: {
      [Name in Namespace]: Awaited<ReturnType<(typeof catalogues)[Name]['en']>>['default'];
    };
  }
}
