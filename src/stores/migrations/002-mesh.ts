// Triggers keep the tallies, so that nothing ever has to read the whole store.
const tallyRange = (row: "NEW" | "OLD", sign: "+" | "-"): string => `
	INSERT INTO packet_ranges VALUES (substr(${row}.id, 1, 3), 1, ${row}.weight)
	ON CONFLICT (prefix) DO UPDATE
	SET count = count ${sign} 1, weight = weight ${sign} ${row}.weight;`;

const tallyCarried = (row: "NEW" | "OLD", sign: "+" | "-"): string => `
	UPDATE carried_totals
	SET count = count ${sign} 1, bytes = bytes ${sign} ${row}.charge
	WHERE from_contact = ${row}.from_contact;
	INSERT INTO carried_sources VALUES (${row}.source, ${row}.charge)
	ON CONFLICT (source) DO UPDATE SET bytes = bytes ${sign} ${row}.charge;`;

export const meshTables = `
CREATE TABLE outbox (
	id INTEGER PRIMARY KEY AUTOINCREMENT,
	ref TEXT UNIQUE,
	channel TEXT,
	pinned_key INTEGER,
	public_key BLOB,
	via TEXT,
	priority INTEGER NOT NULL,
	relay INTEGER NOT NULL,
	confirm INTEGER NOT NULL,
	expires_at INTEGER NOT NULL,
	due_at INTEGER,
	attempts INTEGER NOT NULL DEFAULT 0,
	relayed INTEGER NOT NULL DEFAULT 0,
	copy_id TEXT UNIQUE,
	copy_key INTEGER,
	copied_at INTEGER NOT NULL DEFAULT 0,
	copies INTEGER NOT NULL DEFAULT 0,
	payload BLOB NOT NULL
) STRICT;
CREATE INDEX outbox_by_channel ON outbox (channel);
CREATE INDEX outbox_by_due ON outbox (due_at, priority) WHERE due_at IS NOT NULL;
CREATE INDEX outbox_by_expiry ON outbox (expires_at);

CREATE TABLE awaited_receipts (
	id TEXT NOT NULL UNIQUE,
	secret BLOB NOT NULL,
	stub TEXT NOT NULL,
	outbox_id INTEGER NOT NULL,
	ref TEXT,
	channel TEXT NOT NULL,
	expires_at INTEGER NOT NULL
) STRICT;
CREATE INDEX awaited_receipts_by_stub ON awaited_receipts (stub);
CREATE INDEX awaited_receipts_by_outbox ON awaited_receipts (outbox_id);
CREATE INDEX awaited_receipts_by_expiry ON awaited_receipts (expires_at);

CREATE TABLE relay_packets (
	seq INTEGER PRIMARY KEY,
	id TEXT NOT NULL UNIQUE,
	weight INTEGER NOT NULL,
	hops INTEGER NOT NULL,
	spread INTEGER NOT NULL,
	source TEXT,
	from_contact INTEGER NOT NULL,
	charge INTEGER NOT NULL,
	expires_at INTEGER NOT NULL,
	content BLOB NOT NULL
) STRICT;
CREATE INDEX relay_packets_spread ON relay_packets (id, weight, hops) WHERE spread = 1;
CREATE INDEX relay_packets_unspread ON relay_packets (hops) WHERE spread = 0;
CREATE INDEX relay_packets_by_source ON relay_packets (source);
CREATE INDEX relay_packets_by_standing ON relay_packets (from_contact) WHERE source IS NOT NULL;
CREATE INDEX relay_packets_by_expiry ON relay_packets (expires_at);

CREATE TABLE packet_ranges (
	prefix TEXT PRIMARY KEY,
	count INTEGER NOT NULL,
	weight INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE carried_totals (
	from_contact INTEGER PRIMARY KEY,
	count INTEGER NOT NULL,
	bytes INTEGER NOT NULL
) STRICT;
INSERT INTO carried_totals VALUES (0, 0, 0), (1, 0, 0);

CREATE TABLE carried_sources (
	source TEXT PRIMARY KEY,
	bytes INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX carried_sources_by_bytes ON carried_sources (bytes);

CREATE TRIGGER range_added AFTER INSERT ON relay_packets WHEN NEW.spread
BEGIN ${tallyRange("NEW", "+")} END;
CREATE TRIGGER range_joined AFTER UPDATE OF spread ON relay_packets WHEN NEW.spread > OLD.spread
BEGIN ${tallyRange("NEW", "+")} END;
CREATE TRIGGER range_removed AFTER DELETE ON relay_packets WHEN OLD.spread
BEGIN ${tallyRange("OLD", "-")} END;
CREATE TRIGGER carried_added AFTER INSERT ON relay_packets WHEN NEW.source IS NOT NULL
BEGIN ${tallyCarried("NEW", "+")} END;
CREATE TRIGGER carried_removed AFTER DELETE ON relay_packets WHEN OLD.source IS NOT NULL
BEGIN ${tallyCarried("OLD", "-")}
	DELETE FROM carried_sources WHERE source = OLD.source AND bytes = 0;
END;

CREATE TABLE settled_packets (
	seq INTEGER PRIMARY KEY,
	id TEXT NOT NULL UNIQUE,
	secret BLOB,
	channel TEXT,
	owed INTEGER NOT NULL,
	expires_at INTEGER NOT NULL
) STRICT;
CREATE INDEX settled_packets_owed ON settled_packets (owed) WHERE owed = 1;
CREATE INDEX settled_packets_by_expiry ON settled_packets (expires_at);

CREATE TABLE tried_keys (id INTEGER PRIMARY KEY) STRICT;`;
