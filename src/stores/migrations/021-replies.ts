export const replyTables = `
-- What a reply quotes. Deleting the quoted message erases its type and words here too.
CREATE TABLE quotes (
	id TEXT PRIMARY KEY REFERENCES messages (id) ON DELETE CASCADE,
	record BLOB NOT NULL,
	tag BLOB NOT NULL,
	quotedId TEXT,
	quotedSenderId TEXT,
	quotedType TEXT,
	quotedText TEXT
) STRICT;
CREATE INDEX quotes_by_quoted ON quotes (quotedId, tag);

-- The message that the user's next one in a conversation will quote.
CREATE TABLE reply_targets (
	id TEXT PRIMARY KEY,
	messageId TEXT NOT NULL UNIQUE REFERENCES messages (id) ON DELETE CASCADE
) STRICT;`;
