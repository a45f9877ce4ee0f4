export const consentTables = `
ALTER TABLE contacts ADD COLUMN toldApart INTEGER NOT NULL DEFAULT 0;
ALTER TABLE contacts ADD COLUMN endReason TEXT;
ALTER TABLE contacts ADD COLUMN revokedAt INTEGER NOT NULL DEFAULT 0;
ALTER TABLE contacts ADD COLUMN remindedFor INTEGER;

ALTER TABLE sent_waves ADD COLUMN overdue INTEGER NOT NULL DEFAULT 0;
-- Waves already sent also listen 49 hours longer for their Accept.
UPDATE channel_keys SET expiresAt = expiresAt + 176400000 WHERE channel IN (SELECT 'reply:' || id FROM sent_waves);

CREATE TABLE sent_accepts (
	id TEXT PRIMARY KEY,
	contactId TEXT NOT NULL,
	keyId INTEGER NOT NULL,
	sealedSecret BLOB NOT NULL,
	expiresAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE verify_invitations (
	id TEXT PRIMARY KEY,
	expiresAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE moved_chats (
	id TEXT PRIMARY KEY,
	intoId TEXT NOT NULL,
	positionShift INTEGER NOT NULL,
	sequenceShift INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

ALTER TABLE messages ADD COLUMN failureDismissed INTEGER NOT NULL DEFAULT 0;
CREATE INDEX messages_unconfirmed ON messages (conversationId, state) WHERE state IN ('queued', 'relayed', 'failed');`;
