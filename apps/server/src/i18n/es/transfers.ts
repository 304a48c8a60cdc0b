import type en from '../en/transfers';

/** Model-translated. */
export default {
  cardDecides: 'Solo el procesador de tarjetas decide un pago con tarjeta.',
  alreadyApproved: (name: string) => `${name} ya aprobó este pago.`,
  alreadyRejected: (name: string) => `${name} ya rechazó este pago.`,
  tooManyPending: (count: number) =>
    `Ya tienes ${count} transferencias en revisión. Espera a que se revise alguna.`,
  alreadyCorrected: 'Esta transferencia ya se corrigió y se envió de nuevo. Mira el Historial.',
  proofGone: 'La foto ya no está en el servidor. Envíala de nuevo.',
  readerBusy: 'No se pudo leer la foto en este momento. Escribe los datos o vuelve a intentarlo.',
} satisfies typeof en;
