import type en from '../../en/spreadsheets/files';

/** Model-translated. */
export default {
  number: '{{number, number}}',
  progress: '{{done, number}} de {{total, number}}',
  branch: {
    label: 'Sucursal',
    choose: 'Elige una sucursal',
    needed: 'Una sucursal a la vez',
    neededHint: 'Elige la sucursal a la que pertenece el archivo.',
    none: 'Aún no hay sucursales',
    noneHint: 'Un propietario puede crearla en Más, Sucursales.',
  },
  file: {
    choose: 'Elegir un archivo',
    replace: 'Cambiar',
    limits: 'CSV, xlsx, xls, ods u OFX, hasta {{megabytes}} MB y {{rows, number}} filas',
    tooLarge: 'El archivo supera los {{megabytes}} MB. Divídelo en archivos más pequeños.',
    unreadable: 'No se pudo abrir el archivo. Vuelve a elegirlo.',
    saved: 'Se guardó {{name}}',
    notSaved: 'No se pudo guardar el archivo. Vuelve a intentarlo.',
  },
  columns: {
    title: 'Columnas',
    change: 'Cambiar columnas',
    unused: 'Sin usar',
    suggested: 'Sugeridas según los encabezados. Revísalas antes de importar.',
    toRemember: 'Revísalas una vez. Se recordarán para el próximo extracto igual a este.',
    remembered: 'Tal como se confirmaron para un extracto anterior.',
  },
  question: {
    dateOrder: '¿Primero el día o el mes?',
    decimalMark: '¿Miles o decimales?',
    direction: '¿Entrada o salida?',
    status: '¿Cuáles de estos llegaron?',
    currency: '¿Qué moneda es?',
    values:
      'Indica qué significa cada valor de {{column}}. Las respuestas se recuerdan para esta cuenta.',
    example: 'Por ejemplo: {{example}}',
    value_one: '{{value}} · 1 fila',
    value_other: '{{value}} · {{count, number}} filas',
    cell: '¿Qué significa {{value}}, en la fila {{row}} de {{column}}?',
  },
  problems: {
    title_one: '1 fila tiene problemas',
    title_other: '{{count, number}} filas tienen problemas',
    hint: 'Corrige el archivo y vuelve a elegirlo, ahora o más tarde. Nada se añade dos veces.',
    place: 'Fila {{row}}, {{column}}',
    placeWithValue: 'Fila {{row}}, {{column}}: {{value}}',
    more_one: 'Y 1 fila más.',
    more_other: 'Y {{count, number}} filas más.',
    skipped_one: 'La fila con problemas quedará fuera.',
    skipped_other: 'Las {{count, number}} filas con problemas quedarán fuera.',
  },
  ignored_one: 'La fila {{rows}} es un total o una nota y no se lee.',
  ignored_other: 'Las filas {{rows}} son totales o notas y no se leen.',
} satisfies typeof en;
