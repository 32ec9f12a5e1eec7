// SQLite's codes for its file and for the index of its log, PostgreSQL's, and the system's.
const DISK_FULL = ['SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE', '53100', 'ENOSPC'];

export const isDiskFull = (error) => DISK_FULL.includes(error.code);
