/** SQLite compiles a statement again each time a bare `LIMIT ?` is bound. */
export const LIMIT = "LIMIT ? + 0";
