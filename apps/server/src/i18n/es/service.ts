import type en from '../en/service';

export default {
  outageResolved: 'Esta avería ya se dio por resuelta.',
  keyRevoked: 'Esta clave ya fue revocada.',
  keyRequired: 'Envía como token de portador una clave del listado que no esté revocada.',
  noDueDates: 'No tienes vencimientos por delante.',
  calendarTitle: provider => `Vence el pago de internet: ${provider}`,
  calendarText: address => `Consulta lo que debes y págalo en ${address}`,
} satisfies typeof en;
