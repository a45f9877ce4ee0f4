const WORDS_AND_PLACE = `
	text TEXT NOT NULL DEFAULT '',
	place TEXT NOT NULL DEFAULT '',
	point BLOB,
	writtenAt INTEGER NOT NULL,
	expiresAt INTEGER NOT NULL`;

const SOS_STATUS = `
	revision INTEGER NOT NULL,
	since INTEGER NOT NULL,
	audience TEXT NOT NULL,
	status TEXT NOT NULL,${WORDS_AND_PLACE}`;

// A source is the link and hop count by which something came, and NULL for the user's own.
export const helpTables = `
CREATE TABLE posts (
	id TEXT PRIMARY KEY,
	authorId TEXT NOT NULL,
	nickname TEXT NOT NULL,
	source TEXT,
	type TEXT NOT NULL,
	transferId TEXT REFERENCES transfers,
	durationMs INTEGER NOT NULL DEFAULT 0,
	handedOver INTEGER NOT NULL DEFAULT 0,${WORDS_AND_PLACE}
) STRICT;
CREATE INDEX posts_by_author ON posts (authorId);
CREATE INDEX posts_by_expiry ON posts (expiresAt);

-- The id is a post's, or an SOS author's.
CREATE TABLE heard (
	seq INTEGER PRIMARY KEY,
	id TEXT NOT NULL UNIQUE,
	revision INTEGER NOT NULL,
	lasting INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX heard_forgettable ON heard (seq) WHERE lasting = 0;

CREATE TABLE muted_authors (
	id TEXT PRIMARY KEY,
	name TEXT NOT NULL,
	avatar INTEGER NOT NULL
) STRICT;

CREATE TABLE recent_alerts (
	kind TEXT NOT NULL,
	link TEXT NOT NULL,
	expiresAt INTEGER NOT NULL
) STRICT;

-- The id is the author's.
CREATE TABLE sos_statuses (
	id TEXT PRIMARY KEY,
	nickname TEXT NOT NULL,
	source TEXT NOT NULL,${SOS_STATUS}
) STRICT;

CREATE TABLE own_sos (
	id INTEGER PRIMARY KEY CHECK (id = 1),
	publicRevision INTEGER NOT NULL,
	owedToPublic INTEGER NOT NULL,${SOS_STATUS}
) STRICT;

CREATE TABLE sos_recipients (
	id TEXT PRIMARY KEY,
	delivered INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE moments (
	id TEXT PRIMARY KEY,
	authorId TEXT NOT NULL,
	unread INTEGER NOT NULL,
	boot TEXT NOT NULL,
	storedOn INTEGER NOT NULL,
	expiresAt INTEGER NOT NULL,
	text TEXT NOT NULL
) STRICT;

CREATE TABLE moment_recipients (
	id TEXT PRIMARY KEY,
	momentId TEXT NOT NULL REFERENCES moments ON DELETE CASCADE,
	contactId TEXT NOT NULL,
	delivered INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX recipients_by_moment ON moment_recipients (momentId);`;
