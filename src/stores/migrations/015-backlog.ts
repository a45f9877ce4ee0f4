export const backlogTables = `
CREATE TABLE backlog (
	id INTEGER PRIMARY KEY AUTOINCREMENT,
	task TEXT NOT NULL,
	subject TEXT NOT NULL,
	UNIQUE (task, subject)
) STRICT;

-- The conversation's messages up to this rowid are hidden, and wait to be deleted.
CREATE TABLE cleared_chats (
	id TEXT PRIMARY KEY,
	lastRow INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

-- SQLite reuses the highest rowids once they are deleted, and a new message must never be hidden.
CREATE TRIGGER message_row_reused AFTER INSERT ON messages
BEGIN UPDATE cleared_chats SET lastRow = NEW.rowid - 1 WHERE lastRow >= NEW.rowid; END;`;
