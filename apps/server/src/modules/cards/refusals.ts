import { Refusal } from '../../refusal';

export function cardUnavailable(): Refusal {
  return new Refusal('invalid', 'card_unavailable', {
    en: 'Card payments are not available. Record a transfer instead.',
    es: 'El pago con tarjeta no está disponible. Registra una transferencia.',
  });
}

export function cardInProgress(): Refusal {
  return new Refusal('conflict', 'card_in_progress', {
    en: 'A card payment for one of these invoices is still processing. Finish or cancel it first.',
    es: 'Hay un pago con tarjeta en proceso para una de estas facturas. Termínalo o cancélalo primero.',
  });
}

export function processorDown(): Refusal {
  return new Refusal('unavailable', 'processor_unavailable', {
    en: 'The card processor is not answering. Try again, or record a transfer.',
    es: 'El procesador de tarjetas no responde. Vuelve a intentarlo o registra una transferencia.',
  });
}

export function badSignature(): Refusal {
  return new Refusal('unauthenticated', 'bad_signature', {
    en: 'The callback is not signed by the card processor.',
    es: 'El aviso no está firmado por el procesador de tarjetas.',
  });
}
