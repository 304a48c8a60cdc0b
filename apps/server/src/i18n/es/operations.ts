import type en from '../en/operations';

export default {
  notFound: 'No encontrado.',
  tooMany: minutes => `Demasiados intentos. Vuelve a intentarlo en ${minutes} min.`,
  unreadable: 'No se pudo leer la solicitud. Vuelve a intentarlo.',
  tooLarge: 'La solicitud es demasiado grande.',
  fault: 'Algo falló de nuestro lado. Vuelve a intentarlo.',
  outages: {
    photo_missing: 'Esta foto no está disponible en este momento.',
    photos_unavailable:
      'No se pueden guardar ni mostrar fotos en este momento. Vuelve a intentarlo en unos minutos.',
    cannot_write: 'No se puede guardar nada en este momento. Vuelve a intentarlo en unos minutos.',
    unavailable: 'El servicio no está disponible por un momento. Vuelve a intentarlo en breve.',
  },
  keyReused: 'Ya se guardó una versión anterior. Revísala antes de enviar la que cambiaste.',
  alreadyDone: 'Esto ya se guardó. Actualiza para verlo.',

  notSignedIn: 'Inicia sesión para continuar.',
  pinChangeRequired: 'Primero elige tu propio PIN.',
  wrongRole: 'Tu cuenta no puede hacer esto.',
  wrongCredentials: 'Ese código y ese PIN no coinciden.',
  noStaffAccess: 'Sin acceso de personal',
  locked: minutes => `Demasiados PIN incorrectos. Vuelve a intentarlo en ${minutes} min.`,
  lockedOut: 'Demasiados PIN incorrectos. Pide un PIN nuevo a tu proveedor.',
  lockNotices: {
    locked: [
      'PIN incorrectos en tu cuenta',
      'Alguien escribió un PIN incorrecto cinco veces y se pausó el acceso. Si no fuiste tú, avisa a tu proveedor.',
    ],
    locked_out: [
      'El acceso está bloqueado',
      'Alguien siguió escribiendo PIN incorrectos para tu cuenta. Pide un PIN nuevo a tu proveedor.',
    ],
  },
  busy: 'Muchas personas están iniciando sesión. Vuelve a intentarlo en un momento.',
  alreadySetUp: 'Este portal ya está configurado. Entra como personal.',
  setupTokenWrong:
    'Este enlace de configuración no es válido. Usa el que mostró el servidor en su último arranque.',

  paused: {
    date: 'Las facturas y los recibos están en pausa hasta que el propietario confirme la fecha. No se guardó nada.',
    numbers:
      'Las facturas y los recibos están en pausa hasta que el propietario confirme su numeración. No se guardó nada.',
  },
  dateChanged: 'La fecha del servidor cambió desde que la leíste. Actualiza y revísala de nuevo.',
  numbersSettled: 'La numeración ya fue confirmada.',
  numberTooFar: 'Uno de esos números supera en un millón o más al último conocido. Revísalo.',
} satisfies typeof en;
