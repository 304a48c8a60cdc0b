import type en from '../en/statements';

export default {
  fileTooLarge: megabytes =>
    `El archivo supera los ${megabytes} MB. Divídelo en archivos más pequeños.`,
  unpacksTooLarge: megabytes =>
    `El libro ocupa más de ${megabytes} MB descomprimido. Guarda solo la hoja necesaria, como CSV.`,
  tooHeavy: 'El libro es demasiado grande para leerlo. Guarda solo la hoja necesaria, como CSV.',
  tooManyRows: limit =>
    `El archivo tiene más de ${limit.toLocaleString('es')} filas. Divídelo en archivos más pequeños.`,
  tooManyColumns: limit => `El archivo tiene más de ${limit} columnas. Quita las que no necesites.`,
  notASpreadsheet:
    'Este archivo no se puede leer. Usa OFX, xls, ods, CSV o xlsx, sin contraseña. Un PDF o una imagen no sirven.',
  severalAccounts: 'El archivo contiene más de una cuenta. Descarga cada cuenta por separado.',
  brokenQuotes: row =>
    `La fila ${row} abre unas comillas que no se cierran. Corrígela o vuelve a descargar el archivo.`,
  noRows:
    'El archivo no tiene filas que leer. Necesita una fila de encabezados y los datos debajo.',
  extraCells:
    'Esta fila tiene más celdas que encabezados. Un separador dentro de un valor necesita comillas.',

  missingColumns:
    'Elige las columnas de la fecha, del importe o los abonos, y de la descripción o la referencia.',
  tooManyValues: column =>
    `${column} tiene demasiados valores distintos para preguntar por ellos. Elige otra columna en su lugar, o ninguna.`,
  outOfRange: years =>
    `Esta fecha es futura o de hace más de ${years} años. Revisa el orden del día y el mes.`,
  bothWays: 'Esta fila tiene a la vez una entrada y una salida de dinero.',
  balanceSaysOut: 'El saldo muestra que este dinero salió, así que no se lee como depósito.',
  balanceSaysIn: 'Se lee como una salida, pero el saldo muestra que este dinero entró.',
  meanings: {
    direction: { in: 'Entrada', out: 'Salida' },
    status: { in: 'Completado', out: 'No completado' },
    currency: { in: 'La moneda de la cuenta', out: 'Otra moneda' },
  },
  blank: '(vacío)',
  otherLines: 'Las demás líneas',
  unanswered: ({ row, column, value }, readings) =>
    `Fila ${row}, ${column}: ${value} puede ser ${readings.join(' o ')}. Indica cuál en la vista previa.`,
  rowProblem: ({ row, column, message }) => `Fila ${row}, ${column}: ${message}`,

  accountNeeded: 'Esta sucursal tiene varias cuentas bancarias. Indica de cuál es el extracto.',
  accountClosed: 'Esta cuenta bancaria está cerrada. Un propietario puede reabrirla o añadir otra.',
  depositTaken: 'Este depósito o este pago ya está conciliado con otro.',
  depositReturned: 'El banco devolvió este depósito, así que no puede respaldar un pago.',
  amountsDiffer:
    'El depósito tiene menos de lo que indica la transferencia. Aprueba el importe recibido.',
  sameMoney:
    'Una transferencia ya registrada puede ser el mismo dinero. Concilia el depósito con ella o confirma que es un pago distinto.',
  creditedElsewhere:
    'La misma línea se subió a otra cuenta y se abonó allí, así que puede ser el mismo dinero. Apártala o confirma que es un pago distinto.',
} satisfies typeof en;
