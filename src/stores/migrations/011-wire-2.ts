// Nothing encoded for wire version 1 can be sent any more. What waited is noted by name, for its
// feature to write again. A file's pieces count as their message, and read receipts had no name.
const SET_OUTBOX_ASIDE = `
INSERT OR IGNORE INTO resends (id, pinnedKey, expiresAt, record)
SELECT
	CASE
		WHEN ref IS NULL THEN replace(channel, 'contact:', 'read:')
		WHEN ref LIKE 'message:%/%' THEN substr(ref, 1, instr(ref, '/') - 1)
		ELSE ref
	END,
	pinned_key,
	expires_at,
	CASE WHEN ref NOT LIKE 'message:%' THEN payload END
FROM outbox WHERE coalesce(ref, '') NOT LIKE 'post:%/%' ORDER BY id;

DELETE FROM outbox;
DELETE FROM awaited_receipts;
DELETE FROM relay_packets;
DELETE FROM settled_packets;`;

export const wire2Tables = `
-- Sendings that must be written again. The id is the sending's ref.
CREATE TABLE resends (
	id TEXT PRIMARY KEY,
	pinnedKey INTEGER,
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
