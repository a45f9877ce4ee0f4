// A transfer's id is its file's name. Both last while a column that REFERENCES transfers holds that id.
export const transferTables = `
CREATE TABLE transfers (
	id TEXT PRIMARY KEY,
	-- Both NULL for the user's own file.
	scope TEXT,
	authorId TEXT,
	-- 0 and empty while pieces wait for their manifest.
	sizeBytes INTEGER NOT NULL DEFAULT 0,
	sha256 TEXT NOT NULL DEFAULT '',
	pieces INTEGER NOT NULL DEFAULT 0,
	bytesTransferred INTEGER NOT NULL DEFAULT 0,
	status TEXT NOT NULL DEFAULT 'pending',
	failure TEXT,
	expiresAt INTEGER
) STRICT;
CREATE INDEX transfers_by_expiry ON transfers (expiresAt);
CREATE INDEX transfers_unfinished ON transfers (id) WHERE status <> 'done';
CREATE INDEX transfers_unannounced ON transfers (scope) WHERE sizeBytes = 0;

-- The id is the message's. A report's evidence keeps the row after the message has gone.
CREATE TABLE attachments (
	id TEXT PRIMARY KEY,
	transferId TEXT NOT NULL UNIQUE REFERENCES transfers,
	conversationId TEXT NOT NULL,
	senderId TEXT NOT NULL,
	sequence INTEGER NOT NULL,
	name TEXT NOT NULL,
	mime TEXT NOT NULL,
	durationMs INTEGER NOT NULL,
	width INTEGER NOT NULL,
	height INTEGER NOT NULL,
	blur TEXT NOT NULL,
	toldRevision INTEGER NOT NULL DEFAULT 0,
	heardRevision INTEGER NOT NULL DEFAULT 0,
	announced INTEGER NOT NULL DEFAULT 0,
	resends INTEGER NOT NULL DEFAULT 0,
	groupRank INTEGER
) STRICT;
CREATE INDEX attachments_by_sequence ON attachments (conversationId, senderId, sequence);`;
