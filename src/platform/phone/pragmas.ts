/** A receipt follows each commit, so a commit must outlast a flat battery. */
export const PHONE_PRAGMAS =
	"PRAGMA auto_vacuum = INCREMENTAL; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA journal_size_limit = 0;";
