export const consentTables = `
ALTER TABLE contacts ADD COLUMN toldApart INTEGER NOT NULL DEFAULT 0;

CREATE TABLE moved_chats (
	id TEXT PRIMARY KEY,
	intoId TEXT NOT NULL,
	positionShift INTEGER NOT NULL,
	sequenceShift INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

ALTER TABLE messages ADD COLUMN failureDismissed INTEGER NOT NULL DEFAULT 0;
CREATE INDEX messages_unconfirmed ON messages (conversationId, state) WHERE state IN ('queued', 'relayed', 'failed');`;
