// 53100 is PostgreSQL's "disk full".
const DISK_CODES = /^(ENOSPC|EDQUOT|SQLITE_FULL|SQLITE_IOERR_SHMSIZE|53100)$/;
// PostgreSQL's classes for a broken connection and a server that is stopping, starting or full.
const DATABASE_CODES = /^(08\w{3}|57P0[123]|53300|SQLITE_BUSY.*)$/;
// A request's own socket fails with these codes too, but a database's error names the system call.
const NETWORK_CODES = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|EAI_AGAIN)$/;
// pg gives these no code.
const LOST_CONNECTION = /^Connection terminated|is not queryable$|when trying to connect$/;

/** "disk" or "database" for a failure that passes once that is put right, and otherwise null. */
export const outageOf = ({ code = "", message, syscall, errors }) => {
  if (DISK_CODES.test(code)) return "disk";
  const isNetwork = NETWORK_CODES.test(code) && (syscall || errors);
  return isNetwork || DATABASE_CODES.test(code) || LOST_CONNECTION.test(message)
    ? "database"
    : null;
};
