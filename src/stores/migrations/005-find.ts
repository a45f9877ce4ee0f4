// A row is a contact's latest search. It runs while it has an expiresAt, and then has an outcome.
export const findTables = `
CREATE TABLE searches (
	id TEXT PRIMARY KEY REFERENCES contacts ON DELETE CASCADE,
	search INTEGER NOT NULL,
	expiresAt INTEGER,
	outcome TEXT,
	detectedAt INTEGER,
	waitUntil INTEGER NOT NULL
) STRICT;

CREATE TABLE seekers (
	id TEXT PRIMARY KEY REFERENCES contacts ON DELETE CASCADE,
	search INTEGER NOT NULL,
	expiresAt INTEGER,
	outcome TEXT,
	ring INTEGER NOT NULL DEFAULT 0,
	ringUntil INTEGER,
	stoppedAt INTEGER,
	waitUntil INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE INDEX points_received ON messages (conversationId, position) WHERE type = 'point' AND mine = 0;`;
