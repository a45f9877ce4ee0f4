export const lifetimeTables = `
CREATE TABLE lifetime (
	id INTEGER PRIMARY KEY CHECK (id = 1),
	counter INTEGER NOT NULL,
	boot TEXT NOT NULL,
	monotonic REAL NOT NULL,
	wall REAL NOT NULL
) STRICT;`;
