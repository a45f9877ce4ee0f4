// Nothing encoded for wire version 1 can be sent any more. What waited is noted by name, for its
// feature to write again. A file's pieces count as their message, and read receipts had no name.
const SET_OUTBOX_ASIDE = `
INSERT OR IGNORE INTO resends (id, channel, pinnedKey, awaited, expiresAt, record)
SELECT
	CASE
		WHEN ref IS NULL THEN replace(channel, 'contact:', 'read:')
		WHEN ref LIKE 'message:%/%' THEN substr(ref, 1, instr(ref, '/') - 1)
		ELSE ref
	END,
	channel,
	pinned_key,
	confirm OR NOT relayed,
	expires_at,
	-- Without the envelope's code, author and signature.
	CASE
		WHEN ref LIKE 'post:%' THEN substr(payload, 2)
		WHEN ref LIKE 'moment:%' OR ref LIKE 'group invitation:%' THEN substr(payload, 2, length(payload) - 65)
		WHEN ref LIKE 'accept:%' OR ref LIKE 'group roster:%' THEN substr(payload, 2, length(payload) - 97)
	END
FROM outbox WHERE coalesce(ref, '') NOT LIKE 'post:%/%' ORDER BY id;

DELETE FROM outbox;
DELETE FROM awaited_receipts;
DELETE FROM settled_packets;`;

export const wire2Tables = `
-- Sendings that must be written again. The id is the sending's ref.
CREATE TABLE resends (
	id TEXT PRIMARY KEY,
	channel TEXT,
	pinnedKey INTEGER,
	awaited INTEGER NOT NULL DEFAULT 1,
	expiresAt INTEGER NOT NULL,
	record BLOB
) STRICT;
${SET_OUTBOX_ASIDE}

CREATE TABLE contact_abilities (
	id TEXT PRIMARY KEY REFERENCES contacts ON DELETE CASCADE,
	abilities BLOB NOT NULL
) STRICT;

CREATE INDEX messages_unknown ON messages (type) WHERE type = 'unknown';

ALTER TABLE lifetime ADD COLUMN offsetBeforeReset REAL;`;
