// 53100 is PostgreSQL's "disk full".
const DISK_CODES = /^(ENOSPC|EDQUOT|SQLITE_FULL|SQLITE_IOERR_SHMSIZE|53100)$/;
// 25006 is PostgreSQL's "read-only transaction", and 42501 its "permission denied".
const READ_ONLY_CODES = /^(EROFS|SQLITE_READONLY.*|SQLITE_IOERR_(WRITE|FSYNC)|25006|42501)$/;
// PostgreSQL's codes for a broken connection, a statement that waited too long, and a server that
// is stopping, starting or full.
const DATABASE_CODES = /^(08\w{3}|57014|57P0[123]|53300|HUNG|SQLITE_BUSY.*)$/;
// The database is the only host that a request waits for.
const CONNECTING = ["connect", "getaddrinfo"];
const BROKEN_SOCKET = /^(read|write) (ECONNRESET|EPIPE|ETIMEDOUT)$/;
// pg gives these no code.
const LOST_CONNECTION = /^Connection terminated|is not queryable$|when trying to connect$/;

/** "disk", "readOnly" or "database" for a failure that passes once that is put right, or null. */
export const outageOf = (error) => {
  // A host name with several addresses fails with an error for each.
  const { code, message, syscall } = error instanceof AggregateError ? error.errors[0] : error;
  if (DISK_CODES.test(code)) return "disk";
  if (READ_ONLY_CODES.test(code)) return "readOnly";
  const isOutOfReach =
    CONNECTING.includes(syscall) ||
    DATABASE_CODES.test(code) ||
    BROKEN_SOCKET.test(message) ||
    LOST_CONNECTION.test(message);
  return isOutOfReach ? "database" : null;
};
