import type en from '../../en/staff/admin';

/** Model-translated. */
export default {
  more: {
    title: 'Más',
    statements: 'Extractos bancarios',
    import: 'Importar y exportar',
  },
  plans: {
    title: 'Planes',
    new: 'Nuevo plan',
    none: 'Aún no hay planes',
    noneHint: 'Cada cliente necesita un plan de su sucursal.',
    needed: 'Esta sucursal no tiene planes activos. Crea uno en Más, en Planes.',
    speed: '{{speed}} Mbps',
    priceHint: 'Un precio nuevo solo se aplica a las facturas futuras.',
    activeHint: 'Un plan desactivado conserva sus clientes y no admite nuevos.',
  },
  branches: {
    title: 'Sucursales',
    new: 'Nueva sucursal',
    none: 'Aún no hay sucursales',
    noneHint: 'Los planes y los clientes pertenecen a una sucursal, así que crea una primero.',
    needed: 'No hay sucursales activas. Un propietario puede crear una en Más, en Sucursales.',
    chooseCurrency: 'Elige una moneda.',
    currencyHint: 'No se puede cambiar cuando la sucursal ya tiene facturas.',
    timezoneHint: 'Rige los vencimientos y recordatorios. Busca una ciudad grande cercana.',
    payments: 'Cómo pagan los clientes',
    paymentsHint: 'Los clientes ven estos datos bancarios al registrar una transferencia.',
    documents: 'En facturas y recibos',
    documentsHint: 'Opcional. Los documentos conservan los datos con los que se emitieron.',
    activeHint: 'Una sucursal se puede desactivar cuando todos sus clientes están cortados.',
  },
  members: {
    title: 'Personal',
    new: 'Nueva cuenta',
    none: 'Aún no hay personal',
    roleHint: {
      owner: 'Todas las sucursales, y además sucursales, personal y auditoría',
      branch_admin: 'Clientes, planes y pagos de las sucursales elegidas',
    },
    activeHint: 'Una cuenta desactivada pierde su sesión al instante y no puede entrar.',
    reset: 'Restablecer contraseña',
    resetHint: 'Se cerrarán todas las sesiones de {{name}}. Entrégale tú la nueva contraseña.',
  },
  password: {
    title: 'Cambiar contraseña',
    effect: 'Se cerrará la sesión en tus otros dispositivos.',
    current: 'Contraseña actual',
    new: 'Nueva contraseña',
    repeat: 'Repite la nueva contraseña',
    hint: 'Al menos {{min}} caracteres.',
    mismatch: 'Las dos contraseñas no coinciden.',
    changed: 'Contraseña cambiada',
  },
  provider: {
    title: 'Proveedor',
    colourHint: 'Un código como #1a73e8. Se oscurece o se aclara donde el texto lo necesita.',
    colours: {
      blue: 'Azul',
      teal: 'Turquesa',
      green: 'Verde',
      orange: 'Naranja',
      pink: 'Rosa',
      purple: 'Morado',
    },
    sample: { light: 'Tema claro', dark: 'Tema oscuro', button: 'Pagar' },
    logo: 'Logotipo',
    logoHint:
      'Una imagen cuadrada queda mejor. Se guarda al instante y aparece en la app, los recibos y las facturas.',
    chooseLogo: 'Elegir logotipo',
    removeLogo: 'Quitar logotipo',
    logoUnreadable: 'No se pudo leer este archivo. Elige una imagen PNG o JPEG.',
    addressHint:
      'El código QR de cada recibo lleva aquí. Los recibos ya compartidos conservan la dirección anterior, así que mantenla en servicio.',
  },
  audit: { title: 'Auditoría' },
} satisfies typeof en;
