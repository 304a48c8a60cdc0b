import type en from '../../en/audit/service';

export default {
  action: {
    outage_post: 'Publicó una avería',
    outage_edit: 'Actualizó una avería',
    outage_resolve: 'Resolvió una avería',
    feed_key_create: 'Creó una clave del listado',
    feed_key_revoke: 'Revocó una clave del listado',
  },
  field: {
    statusCause: 'Motivo de la baja del servicio',
    promisedDate: 'Prometió pagar el',
    message: 'Mensaje',
    startsAt: 'Inicio',
    expectedEnd: 'Fin previsto',
  },
  value: {
    statusCause: {
      unpaid: 'Falta de pago',
      on_request: 'A petición suya',
      not_installed: 'Aún sin instalar',
      left: 'Se dio de baja',
    },
  },
} satisfies typeof en;
