// What an error from the disk or from either engine says about the storage, rather than about our code.

// SQLite gives SQLITE_IOERR_WRITE or _SHMSIZE for a quota, and PostgreSQL 53100 for its own disk.
const NO_ROOM = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100)$/;
// SQLite ends a transaction itself when it cannot write. Kysely's rollback then fails, and that error replaces the cause.
const ENDED_ITSELF = /^cannot rollback - no transaction is active/;

// PostgreSQL's classes are 08 for the connection and 57P for a shutdown or start-up. 53300 is too many connections.
const NO_ANSWER =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|SQLITE_BUSY.*|08...|57P..|53300|DATABASE_GONE|FORMAT_CHANGED)$/;
// These come from pg without a code.
const DROPPED = /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

// PostgreSQL's are a read-only transaction, as on a standby, and a role without the privilege.
const READ_ONLY = /^(SQLITE_READONLY.*|25006|42501)$/;

export const isDamaged = (error) => /^SQLITE_(NOTADB|CORRUPT)/.test(error.code);
export const isReadOnly = (error) => READ_ONLY.test(error.code);
export const isDiskFull = (error) => NO_ROOM.test(error.code) || ENDED_ITSELF.test(error.message);
export const isUnavailable = (error) => NO_ANSWER.test(error.code) || DROPPED.test(error.message) || isReadOnly(error);

/** A row that a write refers to, such as its user, was deleted while the request was under way. */
export const isVanishedRow = (error) => ['SQLITE_CONSTRAINT_FOREIGNKEY', '23503'].includes(error.code);
