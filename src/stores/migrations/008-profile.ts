export const profileTables = `
-- The user's own. The nickname and the avatar's value are in identity; a photo's value is its blur, in base64.
CREATE TABLE profile_fields (
	id TEXT PRIMARY KEY,
	audience TEXT NOT NULL,
	value TEXT NOT NULL DEFAULT '',
	transferId TEXT REFERENCES transfers,
	width INTEGER NOT NULL DEFAULT 0,
	height INTEGER NOT NULL DEFAULT 0
) STRICT, WITHOUT ROWID;

CREATE TABLE contact_cards (
	id TEXT PRIMARY KEY REFERENCES contacts ON DELETE CASCADE,
	card BLOB NOT NULL
) STRICT;

-- Photos that the user has asked for: a contact's, or else that of the stranger last seen on a link.
CREATE TABLE photo_copies (
	id TEXT PRIMARY KEY REFERENCES transfers,
	contactId TEXT,
	link TEXT,
	discoveryId TEXT,
	expiresAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

-- Who has lately asked for the user's photo. The id is the channel that the pieces take.
CREATE TABLE photo_servings (
	id TEXT PRIMARY KEY,
	requests INTEGER NOT NULL,
	expiresAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE hidden_cards (
	id TEXT PRIMARY KEY,
	link TEXT
) STRICT;`;
