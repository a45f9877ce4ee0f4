export const groupTables = `
CREATE TABLE chat_groups (
	id TEXT PRIMARY KEY,
	ownerId TEXT NOT NULL,
	nonce BLOB NOT NULL,
	title TEXT NOT NULL,
	state TEXT NOT NULL,
	rank INTEGER NOT NULL,
	unknownMembers INTEGER NOT NULL,
	wrappedSecret BLOB
) STRICT;

CREATE TABLE members (
	groupId TEXT NOT NULL,
	id TEXT NOT NULL,
	nickname TEXT NOT NULL,
	invited INTEGER NOT NULL,
	gone INTEGER NOT NULL DEFAULT 0,
	-- Of the newest key that they have written under.
	heardRank INTEGER NOT NULL DEFAULT 0,
	PRIMARY KEY (groupId, id)
) STRICT;
CREATE INDEX members_by_id ON members (id);

CREATE TABLE memberships (
	id TEXT PRIMARY KEY,
	groupId TEXT NOT NULL,
	peerId TEXT NOT NULL,
	sealingKey BLOB,
	toldRevision INTEGER NOT NULL DEFAULT 0,
	heardRevision INTEGER NOT NULL DEFAULT 0,
	renamesClearAt INTEGER NOT NULL DEFAULT 0,
	expiresAt INTEGER
) STRICT;
CREATE INDEX memberships_by_group ON memberships (groupId);`;
