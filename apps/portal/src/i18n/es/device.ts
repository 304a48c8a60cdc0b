import type en from '../en/device';

/** Model-translated. */
export default {
  photo: {
    denied: 'No se permitió usar la cámara. Elige una foto de la galería.',
    blocked:
      'La cámara está desactivada para esta app. Elige una foto de la galería o actívala en los ajustes del teléfono.',
    no_camera: 'Este dispositivo no tiene cámara. Elige una foto de la galería.',
    unreadable:
      'No se pudo leer esta foto. Tómala de nuevo o elige una captura o un PDF sin contraseña.',
    too_large:
      'Este archivo es demasiado grande. Haz una captura solo del comprobante e inténtalo de nuevo.',
    failed: 'No se pudo añadir la foto. Inténtalo de nuevo o elige otra de la galería.',
  },
  camera: { hint: 'Encuadra todo el comprobante', shoot: 'Tomar foto' },
  zoom: {
    title: 'Foto del comprobante',
    in: 'Acercar',
    out: 'Alejar',
    rotate: 'Girar',
    fit: 'Ver la foto completa',
  },
  pdf: { failedTitle: 'No se pudo mostrar la vista previa', failed: 'Aún puedes descargarlo.' },
  checkout: {
    title: 'Pago con tarjeta',
    noApp: 'La página pidió una app que no está en este teléfono. Elige otra forma de confirmar.',
    failedTitle: 'La página de pago no cargó',
    failed: 'Revisa tu conexión. Antes de pagar otra vez, cierra esta página para ver si se cobró.',
  },
  noticeChannel: 'Pagos y recordatorios',
  reminder: {
    title_one: 'Tu pago vence mañana',
    title_other: 'Tu pago vence en {{count}} días',
    today: 'Tu pago vence hoy',
    due: '{{amount}} vence el {{date}}.',
    late: '{{amount}} ya está vencido.',
    underReview: 'Tu transferencia está en revisión.',
    mayBeOld: 'Abre la app para ver lo más reciente.',
    foreseen: 'Vence el {{date}}. Abre la app para ver tu factura.',
  },
  ended: {
    title: 'Vuelve a iniciar sesión',
    body: 'Tu sesión terminó. Inicia sesión para seguir recibiendo recordatorios y avisos.',
  },
} satisfies typeof en;
