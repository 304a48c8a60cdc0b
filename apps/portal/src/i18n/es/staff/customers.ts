import type en from '../../en/staff/customers';

/** Model-translated. */
export default {
  customers: {
    title: 'Clientes',
    new: 'Nuevo cliente',
    create: 'Crear cliente',
    created: 'Cliente creado',
    another: 'Añadir otro',
    search: 'Buscar clientes',
    searchBy: 'Nombre, teléfono, dirección…',
    view: {
      all: 'Todos',
      overdue: 'En mora',
      reconnect: 'Reconectar',
    },
    none: {
      all: 'Aún no hay clientes',
      search: 'No se encontró ningún cliente',
      overdue: 'Nadie está en mora',
      reconnect: 'Nadie por reconectar',
    },
    noneHint: {
      all: 'Añade uno o importa una hoja de cálculo desde Más.',
      search:
        'Revisa la ortografía, la sucursal y la pestaña. También sirve un documento, un número de factura o una referencia bancaria.',
      overdue: 'Aquí aparecen los clientes que se atrasan.',
      reconnect: 'Los clientes suspendidos o cortados aparecen aquí cuando se ponen al día.',
    },
  },
  customer: {
    edit: 'Editar datos',
    editTitle: 'Editar cliente',
    statusSince: 'Estado desde',
    nextDue: 'Próximo vencimiento',
    overdue: 'En mora, venció el',
    locked: 'El acceso está bloqueado hasta el {{time}}. Restablecer el PIN lo desbloquea.',
    noOwnPin: 'Aún no ha cambiado el PIN de un solo uso.',
    invoices: 'Facturas',
    payments: 'Pagos',
    noInvoices: 'Aún no hay facturas',
    noPayments: 'Aún no hay pagos',
    dueDayHint: 'El día de cada mes, del 1 al 28.',
    dueDayChange: 'Del 1 al 28. Tras un cambio, una factura prorrateada cubre hasta el nuevo día.',
    firstDueChange: 'Se puede cambiar hasta que se facture. No se factura nada anterior.',
    firstDueHint: 'Déjalo vacío para usar el próximo día de pago. No se factura nada anterior.',
  },
  record: {
    address: 'Dirección',
    sector: 'Sector',
    idNumber: 'Documento de identidad',
    routerUser: 'Usuario del router',
    ownPrice: 'Precio propio',
    ownPriceHint: 'Opcional. Sustituye al precio mensual del plan.',
    hint: {
      address: 'Opcional.',
      sector: 'Opcional. Se puede avisar de una avería a un solo sector.',
      idNumber: 'Opcional.',
      routerUser: 'Opcional. El nombre con el que tus routers conocen a este cliente.',
    },
  },
  prorate: {
    label: 'Aplicar el precio nuevo desde hoy',
    hint: 'Si no, empieza con la próxima factura.',
    credits: 'Precio anterior, {{days}}',
    charges: 'Precio nuevo, {{days}}',
    more: 'Diferencia por pagar',
    less: 'Diferencia a favor',
    nothing: 'Aún no hay días facturados desde hoy, así que no hay diferencia.',
    unseen: 'Espera a que aparezca la diferencia o desmarca esta casilla.',
  },
  notes: {
    title: 'Notas',
    add: 'Añadir nota',
    text: 'Nota',
    private: 'Solo la ve el personal.',
    remove: 'Quitar nota',
    removeTitle: '¿Quitar esta nota?',
  },
  share: {
    label: 'Compartir mensaje',
    copied: 'Mensaje copiado',
    copyByHand: 'No se pudo compartir. Selecciona el mensaje y cópialo.',
  },
  pin: {
    oneTime: 'PIN de un solo uso',
    shownOnce:
      'Este PIN solo se muestra ahora. Entrega ambos datos al cliente, que elegirá un PIN nuevo al entrar.',
    message:
      'Hola, {{name}}. Tu código de cliente de {{provider}} es {{code}} y tu PIN de un solo uso es {{pin}}. Entra y elige tu propio PIN: {{address}}',
    reset: 'Restablecer PIN',
    resetTitle: '¿Restablecer el PIN?',
    resetMessage:
      'Se cerrarán todas las sesiones de {{name}}, que necesitará el nuevo PIN de un solo uso para entrar.',
    newTitle: 'PIN restablecido',
  },
  status: {
    title: 'Cambiar estado',
    changed: 'Estado cambiado. Se envió un aviso al cliente.',
    reason: 'Motivo (opcional)',
    effect: {
      active: 'Con servicio y factura mensual',
      suspended: 'Sin servicio, pero se sigue facturando',
      cut_off: 'Sin servicio y sin facturación',
    },
    bills: 'Reconectar factura {{amount}} ahora, por estos días de servicio:',
    billsNothing: 'Reconectar no factura nada ahora.',
  },
} satisfies typeof en;
