import type en from '../../en/staff/operations';

export default {
  operations: {
    title: 'Copias y revisiones',
    hold: {
      clock_ahead: 'Las facturas y los recibos están en pausa: la fecha del servidor se adelantó.',
      clock_behind: 'Las facturas y los recibos están en pausa: la fecha del servidor retrocedió.',
      restored:
        'Las facturas y los recibos están en pausa: se restauró una copia y falta confirmar su numeración.',
    },
    tellOwner: 'Avisa a un propietario.',
    trouble: {
      failed: 'La última copia de seguridad falló.',
      problems: 'La última revisión encontró problemas en los registros.',
      overdue: 'No hay copia de seguridad desde hace más de dos días.',
    },
    lockedOut: '{{name}} tiene el acceso bloqueado tras muchos PIN incorrectos.',
    lockedUntilReset:
      'El acceso está bloqueado tras muchos PIN incorrectos. Alguien podría estar adivinando: comprueba quién lo pide y restablece el PIN.',
    resume: 'Reanudar facturación',
    resumed: 'La facturación se reanudó',
    date: {
      title: 'La fecha del servidor',
      server: 'Ahora marca',
      lastRun: 'Última facturación',
      advice:
        'Si la fecha está mal, pide que corrijan el reloj y la facturación se reanudará sola. Mientras tanto, los pagos con tarjeta esperan y ninguno se pierde.',
      confirm: 'La fecha es correcta',
      confirmed: 'Fecha confirmada',
      question: '¿De verdad es {{time}}?',
      effect: 'Se emitirán todas las facturas hasta esa fecha y se avisará a los clientes.',
    },
    numbers: {
      title: 'Últimos números emitidos',
      advice:
        'Las facturas y los recibos emitidos después de la copia se perdieron aquí, pero los clientes aún los tienen. Escribe el número más alto de cualquiera de ellos para que ninguno se repita. Si dudas, pon uno mayor.',
      invoice: 'Última factura de {{branch}}',
      receipt: 'Último recibo de {{branch}}',
      known: 'El más alto conocido es {{number}}.',
      confirm: 'Confirmar números',
      question: '¿Continuar desde estos números?',
      skips_one: '{{count}} número se registrará como perdido y nunca se emitirá.',
      skips_other: '{{count}} números se registrarán como perdidos y nunca se emitirán.',
      skipsNone: 'Confirmas que no se emitió ninguna factura ni recibo después de la copia.',
    },
    backup: {
      title: 'Copia nocturna',
      off: 'Las copias y revisiones nocturnas están desactivadas. Asegúrate de que quien administra el servidor haga las suyas.',
      sandbox:
        'Un portal de prueba no hace copias. Uno real copia y revisa sus registros cada noche.',
      last: 'Última copia correcta',
      none: 'Aún ninguna',
      next: 'Próxima',
      running: 'En curso',
      waits: 'Al reanudar la facturación',
      kept: 'Copias conservadas',
      place: 'Dónde está',
      takeAway:
        'Si se pierde esta máquina, se pierden estas copias. Pide que copien toda la carpeta {{folder}} a otro lugar cada día.',
      failure: 'Se intentará de nuevo en unas horas. Envía esto a quien administra el servidor:',
      now: 'Copiar y revisar ahora',
    },
    check: {
      title: 'Revisión de los registros',
      sound: 'Sin problemas',
      problems_one: '{{count}} problema',
      problems_other: '{{count}} problemas',
      advice: 'Envía estas líneas a quien administra el servidor:',
    },
  },
} satisfies typeof en;
