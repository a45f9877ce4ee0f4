// An id is a public key in hex. Times named *On are wall-clock; *At are on the lifetime counter.
export const peopleTables = `
CREATE TABLE identity (
	id TEXT PRIMARY KEY,
	nickname TEXT NOT NULL,
	avatar INTEGER NOT NULL,
	birthDate TEXT NOT NULL,
	highestAge INTEGER NOT NULL,
	setUpDate TEXT NOT NULL,
	settledMode TEXT NOT NULL
) STRICT;

CREATE TABLE contacts (
	id TEXT PRIMARY KEY,
	nickname TEXT NOT NULL,
	label TEXT,
	avatar INTEGER NOT NULL,
	verifiedOn INTEGER,
	revoked INTEGER NOT NULL DEFAULT 0,
	lapsed INTEGER NOT NULL DEFAULT 0,
	mismatched INTEGER NOT NULL DEFAULT 0,
	findAllowed INTEGER NOT NULL DEFAULT 0,
	verifiedByThem INTEGER NOT NULL DEFAULT 0,
	findAllowedByThem INTEGER NOT NULL DEFAULT 0,
	lastOutgoingAt INTEGER NOT NULL,
	lastIncomingAt INTEGER NOT NULL
) STRICT;
CREATE INDEX open_windows ON contacts (lastOutgoingAt) WHERE verifiedOn IS NULL AND lapsed = 0;

CREATE TABLE blocks (
	id TEXT PRIMARY KEY,
	name TEXT NOT NULL,
	avatar INTEGER NOT NULL,
	blockedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE lifted_blocks (
	id TEXT NOT NULL,
	blockedAt INTEGER NOT NULL,
	liftedAt INTEGER NOT NULL,
	expiresAt INTEGER NOT NULL
) STRICT;

CREATE TABLE channel_keys (
	id INTEGER PRIMARY KEY AUTOINCREMENT,
	channel TEXT NOT NULL,
	wrapped BLOB NOT NULL,
	rank INTEGER NOT NULL,
	state TEXT NOT NULL,
	wrappedThrowAway BLOB,
	offeredKey BLOB,
	sealedAnswer BLOB,
	createdAt INTEGER NOT NULL,
	expiresAt INTEGER
) STRICT;
CREATE INDEX keys_by_channel ON channel_keys (channel);
CREATE INDEX keys_by_expiry ON channel_keys (expiresAt);

CREATE TABLE key_ranks (
	id TEXT PRIMARY KEY,
	rank INTEGER NOT NULL
) STRICT;

CREATE TABLE updates (
	contactId TEXT NOT NULL,
	topic TEXT NOT NULL,
	sentRevision INTEGER NOT NULL DEFAULT 0,
	heardRevision INTEGER NOT NULL DEFAULT 0,
	owed INTEGER NOT NULL DEFAULT 0,
	PRIMARY KEY (contactId, topic)
) STRICT, WITHOUT ROWID;

CREATE TABLE waves (
	id TEXT PRIMARY KEY,
	authorId TEXT NOT NULL UNIQUE,
	nickname TEXT NOT NULL,
	discoveryId TEXT,
	link TEXT NOT NULL,
	throwAwayKey BLOB NOT NULL,
	wrappedReplySecret BLOB NOT NULL,
	receivedOn INTEGER NOT NULL,
	expiresAt INTEGER NOT NULL
) STRICT;

CREATE TABLE seen_waves (id TEXT NOT NULL UNIQUE) STRICT;

CREATE TABLE ignored_wavers (
	id TEXT PRIMARY KEY,
	expiresAt INTEGER NOT NULL
) STRICT;

CREATE TABLE sent_waves (
	id TEXT PRIMARY KEY,
	discoveryId TEXT,
	personId TEXT,
	sealingKey BLOB NOT NULL,
	wrappedSeed BLOB NOT NULL,
	crossed INTEGER NOT NULL,
	handedOver INTEGER NOT NULL DEFAULT 0,
	sentAt INTEGER NOT NULL,
	expiresAt INTEGER NOT NULL
) STRICT;

CREATE TABLE reports (
	id INTEGER PRIMARY KEY,
	targetId TEXT NOT NULL,
	name TEXT NOT NULL,
	avatar INTEGER NOT NULL,
	reason TEXT NOT NULL,
	createdOn INTEGER NOT NULL
) STRICT;

CREATE TABLE evidence (
	reportId INTEGER NOT NULL REFERENCES reports ON DELETE CASCADE,
	id TEXT NOT NULL,
	type TEXT NOT NULL,
	body TEXT NOT NULL,
	sentOn INTEGER NOT NULL,
	PRIMARY KEY (reportId, id)
) STRICT;`;
