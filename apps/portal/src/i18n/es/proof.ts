import type en from '../en/proof';

/** Model-translated. */
export default {
  reading: {
    uploading: 'Enviando… {{percent}} %',
    reading: 'Leyendo los datos…',
    all: 'Completamos los datos con tu comprobante. Revísalos antes de enviar.',
    some: 'Leímos algunos datos de tu comprobante. Revisa los demás.',
    none: 'No pudimos leer los datos. Escríbelos abajo.',
    read: 'De la foto',
    unread: 'Sin leer. Revísalo',
    differs: 'La foto dice {{value}}. Usarlo',
  },
  check: {
    title: 'La foto',
    reading: 'Leyendo la foto…',
    failed: 'No se pudo leer la foto en este momento. Reintentar',
    illegible: 'No se pudo leer nada en la foto. Compárala a simple vista.',
    disagrees: 'La foto no coincide con lo declarado.',
    caution: 'Una foto no demuestra que el dinero llegó.',
    field: {
      amount: 'Importe',
      transferDate: 'Fecha',
      bankReference: 'Referencia',
      account: 'Nuestra cuenta',
    },
    agrees: 'Coincide',
    differs: 'Dice {{value}}',
    unread: 'Sin leer',
    account: { agrees: 'Aparece', differs: 'Aparece otra', unread: 'No se encontró' },
  },
  flag: {
    duplicate: 'Misma referencia e importe que un pago del {{date}} ({{status}}). Comparar',
    same_photo: '{{name}} envió la misma foto el {{date}} ({{status}}). Comparar',
    same_photo_elsewhere:
      'La misma foto se envió a otra sucursal. Pide a un propietario que las compare.',
    same_reference: '{{name}} dio la misma referencia el {{date}} ({{status}}). Comparar',
  },
} satisfies typeof en;
