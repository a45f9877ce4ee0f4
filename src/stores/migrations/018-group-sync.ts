// Receipts start with the user's first message that still waits under the group's newest key.
// An earlier one may not have been for everyone who is a member now.
const FIRST_FOR_EVERYONE = `coalesce(
	(SELECT min(m.sequence) FROM resends r CROSS JOIN messages m ON m.id = substr(r.id, length('message:') + 1)
		WHERE r.pinnedKey = (SELECT id FROM channel_keys WHERE channel = 'group:' || groupId ORDER BY rank DESC LIMIT 1)
		AND m.writtenAt >= (SELECT createdAt FROM channel_keys WHERE id = r.pinnedKey)),
	(SELECT sequence + 1 FROM conversations WHERE id = groupId),
	1)`;

// A mark is a hash, so each person's key stands in for it until the next start.
const MEMBERS_BY_MARK = `
ALTER TABLE members RENAME TO old_members;
CREATE TABLE members (
	groupId TEXT NOT NULL,
	mark TEXT NOT NULL,
	id TEXT,
	nickname TEXT NOT NULL DEFAULT '',
	state TEXT NOT NULL DEFAULT 'joined',
	position INTEGER NOT NULL DEFAULT 0,
	lastSequence INTEGER NOT NULL DEFAULT 0,
	readsFrom INTEGER NOT NULL DEFAULT 0,
	firstForThem INTEGER NOT NULL DEFAULT 1,
	firstForUs INTEGER,
	written INTEGER NOT NULL DEFAULT 0,
	heardOf INTEGER NOT NULL DEFAULT 0,
	heardAt INTEGER,
	statusRevision INTEGER NOT NULL DEFAULT 0,
	pauseRevision INTEGER NOT NULL DEFAULT 0,
	joinLineId TEXT,
	mustVerify TEXT NOT NULL DEFAULT '[]',
	confirmed TEXT NOT NULL DEFAULT '[]',
	lacking TEXT NOT NULL DEFAULT '{"messages":[],"files":[]}',
	dropped TEXT NOT NULL DEFAULT '[]',
	gapLines TEXT NOT NULL DEFAULT '[]',
	PRIMARY KEY (groupId, mark)
) STRICT;

INSERT INTO members (groupId, mark, id, nickname, state, firstForThem)
	SELECT groupId, id, id, nickname, CASE WHEN gone THEN 'gone' WHEN invited THEN 'invited' ELSE 'joined' END, ${FIRST_FOR_EVERYONE}
	FROM old_members ORDER BY rowid;
DROP TABLE old_members;
CREATE INDEX members_by_id ON members (id);

-- An invitation listed neither the user nor the members who are not their contacts.
INSERT OR REPLACE INTO members (groupId, mark, id, nickname, state)
	SELECT g.id, i.id, i.id, i.nickname, 'invited' FROM chat_groups g, identity i WHERE g.state = 'invited';
WITH RECURSIVE counted (number) AS (SELECT 1 UNION ALL SELECT number + 1 FROM counted WHERE number < 16)
INSERT INTO members (groupId, mark)
	SELECT id, printf('%032x', number) FROM chat_groups JOIN counted ON number <= unknownMembers;`;

export const groupSyncTables = `
${MEMBERS_BY_MARK}

ALTER TABLE memberships ADD COLUMN mark TEXT;
UPDATE memberships SET mark = peerId WHERE peerId <> (SELECT ownerId FROM chat_groups WHERE id = groupId);
ALTER TABLE memberships ADD COLUMN wrappedHandover BLOB;
ALTER TABLE memberships ADD COLUMN signedKey BLOB;
ALTER TABLE memberships ADD COLUMN unchecked INTEGER NOT NULL DEFAULT 0;
ALTER TABLE memberships DROP COLUMN peerId;
ALTER TABLE memberships DROP COLUMN renamesClearAt;
DROP TRIGGER membership_deleted;
DELETE FROM updates WHERE topic = 'membership';

ALTER TABLE chat_groups DROP COLUMN nonce;
ALTER TABLE chat_groups DROP COLUMN unknownMembers;
ALTER TABLE chat_groups ADD COLUMN rosterAt INTEGER NOT NULL DEFAULT 0;
ALTER TABLE chat_groups ADD COLUMN newcomersFrom INTEGER NOT NULL DEFAULT 0;
ALTER TABLE chat_groups ADD COLUMN handovers BLOB;
ALTER TABLE chat_groups ADD COLUMN uncheckedJoins BLOB;
ALTER TABLE chat_groups ADD COLUMN pauseTold TEXT DEFAULT '';
ALTER TABLE chat_groups ADD COLUMN revision INTEGER NOT NULL DEFAULT 0;

CREATE TABLE group_messages (
	id TEXT PRIMARY KEY REFERENCES messages (id) ON DELETE CASCADE,
	groupId TEXT NOT NULL,
	-- The author's.
	mark TEXT NOT NULL,
	sequence INTEGER NOT NULL,
	position INTEGER NOT NULL,
	fileWanted INTEGER NOT NULL DEFAULT 0,
	readers TEXT,
	envelope BLOB NOT NULL
) STRICT;
CREATE INDEX group_messages_by_sequence ON group_messages (groupId, mark, sequence);
CREATE INDEX group_messages_by_position ON group_messages (groupId, mark, position);

CREATE TABLE awaited_messages (
	id TEXT PRIMARY KEY REFERENCES messages (id) ON DELETE CASCADE,
	groupId TEXT NOT NULL,
	sequence INTEGER NOT NULL,
	finished INTEGER NOT NULL DEFAULT 0,
	expiresAt INTEGER
) STRICT;
CREATE INDEX awaited_messages_by_sequence ON awaited_messages (groupId, finished, sequence);
CREATE INDEX awaited_messages_by_expiry ON awaited_messages (expiresAt);

CREATE TABLE group_tasks (
	groupId TEXT NOT NULL,
	kind TEXT NOT NULL,
	mark TEXT NOT NULL,
	expiresAt INTEGER NOT NULL,
	PRIMARY KEY (groupId, kind, mark)
) STRICT, WITHOUT ROWID;
CREATE INDEX group_tasks_by_expiry ON group_tasks (expiresAt);`;
