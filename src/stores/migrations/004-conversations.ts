export const conversationTables = `
CREATE TABLE conversations (
	id TEXT PRIMARY KEY,
	kind TEXT NOT NULL,
	title TEXT,
	muted INTEGER NOT NULL DEFAULT 0,
	sequence INTEGER NOT NULL DEFAULT 0,
	position INTEGER NOT NULL,
	clockOffset INTEGER NOT NULL,
	-- Orders the Chats list; NULL keeps a conversation off it.
	activity INTEGER
) STRICT;
CREATE INDEX conversations_by_activity ON conversations (activity);

CREATE TABLE drafts (
	conversationId TEXT PRIMARY KEY,
	text TEXT NOT NULL
) STRICT;

CREATE TABLE messages (
	id TEXT NOT NULL UNIQUE,
	conversationId TEXT NOT NULL,
	senderId TEXT NOT NULL,
	mine INTEGER NOT NULL,
	sequence INTEGER NOT NULL,
	position INTEGER NOT NULL,
	type TEXT NOT NULL,
	state TEXT NOT NULL,
	failure TEXT,
	unread INTEGER NOT NULL,
	sentOn INTEGER NOT NULL,
	writtenAt INTEGER NOT NULL,
	folded TEXT NOT NULL,
	body TEXT NOT NULL,
	detail BLOB,
	signature BLOB
) STRICT;
CREATE INDEX messages_in_order ON messages (conversationId, position);
CREATE INDEX messages_unread ON messages (conversationId, position) WHERE unread = 1;
CREATE INDEX messages_not_read ON messages (conversationId, sequence) WHERE mine = 1 AND state <> 'read';
CREATE INDEX messages_queued ON messages (state) WHERE state = 'queued';

CREATE TABLE seen_runs (
	conversationId TEXT NOT NULL,
	senderId TEXT NOT NULL,
	first INTEGER NOT NULL,
	last INTEGER NOT NULL,
	PRIMARY KEY (conversationId, senderId, first)
) STRICT, WITHOUT ROWID;`;
