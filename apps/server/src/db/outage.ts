const CANNOT_WRITE = /^(SQLITE_(FULL|IOERR|READONLY|CANTOPEN)\w*|53100|25006)$/;
const AWAY =
  /^(SQLITE_BUSY\w*|08\w{3}|53\w{3}|57\w{3}|25P03|E(CONN\w+|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN))$/;

/** pg gives these failures no code. */
const AWAY_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout)|is not queryable$/;

/** Tells a database that is full or out of reach from a fault in our own code, which gives null. */
export function outageOf(error: unknown): 'cannot_write' | 'unavailable' | null {
  if (!(error instanceof Error)) return null;
  const { code = '', syscall, message } = error as NodeJS.ErrnoException;
  if (CANNOT_WRITE.test(code)) return 'cannot_write';
  return AWAY.test(code) || syscall === 'connect' || AWAY_MESSAGE.test(message)
    ? 'unavailable'
    : null;
}
