import type en from '../en/auth';

/** Model-translated. */
export default {
  signIn: 'Ingresar',
  welcome: {
    intro: 'Consulta tu servicio, paga tu factura y guarda tus recibos.',
    customer: 'Soy cliente',
    verify: 'Verificar un recibo',
    expired: 'Tu sesión terminó. Vuelve a ingresar.',
    needsSetup: 'Este portal es nuevo. Configúralo',
  },
  customer: {
    title: 'Ingreso de clientes',
    intro: 'Usa el código que te dio tu proveedor.',
    code: 'Código de cliente',
    pin: 'PIN',
    pinHint: '¿Es tu primera vez? Usa tu PIN temporal.',
    forgot: '¿Perdiste tu código o tu PIN? Tu sucursal puede ayudarte.',
    call: 'Llamar a {{name}}: {{phone}}',
  },
  staff: {
    title: 'Ingreso del personal',
    intro: 'Para administradores de sucursal y propietarios.',
    username: 'Usuario',
    password: 'Contraseña',
    forgot: '¿Olvidaste tu contraseña? Un propietario puede restablecerla.',
  },
  lock: { wait: 'Inténtalo de nuevo en {{time}}', over: 'Ya puedes intentarlo de nuevo.' },
  pin: {
    new: 'PIN nuevo',
    hint: 'De 4 a 6 dígitos.',
    repeat: 'Repite el PIN nuevo',
    mismatch: 'Los dos PIN no coinciden.',
    save: 'Guardar PIN',
  },
  newPin: {
    title: 'Elige tu PIN',
    intro: 'Cambia el PIN temporal por uno que solo tú conozcas.',
    current: 'PIN temporal',
  },
  changePin: {
    title: 'Cambiar PIN',
    intro: 'Se cerrará la sesión en tus otros dispositivos.',
    current: 'PIN actual',
    done: 'Tu PIN se cambió.',
  },
  setup: {
    title: 'Configura tu portal',
    intro: 'Indica el nombre de tu empresa y crea la cuenta del propietario.',
    token: 'Clave de configuración',
    tokenHint: 'La última parte del enlace que mostró el servidor al iniciar.',
    providerName: 'Nombre del proveedor',
    providerNameHint: 'Los clientes lo ven en la app y en los recibos.',
    publicUrl: 'Dirección pública',
    publicUrlHint: 'Donde los clientes abren el portal. Los códigos QR de los recibos llevan aquí.',
    displayName: 'Tu nombre',
    passwordHint: 'Al menos {{min}} caracteres.',
    submit: 'Crear cuenta de propietario',
    done: 'Este portal ya está configurado',
  },
} satisfies typeof en;
