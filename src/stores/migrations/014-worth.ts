// Triggers keep the tallies, so that nothing ever has to read the whole store.
const tallyRange = (row: "NEW" | "OLD", sign: "+" | "-"): string => `
	INSERT INTO packet_ranges VALUES (substr(${row}.id, 1, 3), 1, ${row}.weight)
	ON CONFLICT DO UPDATE SET count = count ${sign} 1, weight = weight ${sign} excluded.weight;`;

const tallyShelf = (row: "NEW" | "OLD", sign: "+" | "-"): string => `
	UPDATE carried_totals SET count = count ${sign} 1, bytes = bytes ${sign} ${row}.charge,
		from_contacts = from_contacts ${sign} ${row}.charge * ${row}.from_contact
	WHERE shelf = ${row}.shelf;
	INSERT INTO carried_sources VALUES (${row}.shelf, ${row}.source, ${row}.charge)
	ON CONFLICT DO UPDATE SET bytes = bytes ${sign} excluded.bytes;`;

// The step to wire version 2 has left these tables empty.
export const worthTables = `
ALTER TABLE outbox ADD COLUMN worth TEXT;
ALTER TABLE outbox ADD COLUMN bundle BLOB;

DROP TABLE relay_packets;
DROP TABLE carried_totals;
DROP TABLE carried_sources;
DELETE FROM packet_ranges;

CREATE TABLE relay_packets (
	seq INTEGER PRIMARY KEY,
	id TEXT NOT NULL UNIQUE,
	weight INTEGER NOT NULL,
	shelf INTEGER NOT NULL,
	hops INTEGER NOT NULL,
	reach INTEGER NOT NULL,
	spread INTEGER NOT NULL,
	source TEXT,
	from_contact INTEGER NOT NULL,
	charge INTEGER NOT NULL,
	bundle TEXT,
	piece INTEGER,
	-- When this phone drops it. If its lifetime ends later than that, lives_until says when.
	expires_at INTEGER NOT NULL,
	lives_until INTEGER,
	content BLOB NOT NULL
) STRICT;
CREATE INDEX relay_packets_spread ON relay_packets (id, weight, hops) WHERE spread = 1;
CREATE INDEX relay_packets_by_age ON relay_packets (shelf, expires_at) WHERE spread = 1;
CREATE INDEX relay_packets_unspread ON relay_packets (hops) WHERE spread = 0 AND bundle IS NULL;
CREATE INDEX relay_packets_by_bundle ON relay_packets (bundle, piece) WHERE bundle IS NOT NULL;
CREATE INDEX relay_packets_by_source ON relay_packets (source, shelf);
CREATE INDEX relay_packets_by_standing ON relay_packets (shelf, from_contact) WHERE source IS NOT NULL;
CREATE INDEX relay_packets_by_expiry ON relay_packets (expires_at);

CREATE TABLE carried_totals (
	shelf INTEGER PRIMARY KEY,
	count INTEGER NOT NULL DEFAULT 0,
	bytes INTEGER NOT NULL DEFAULT 0,
	from_contacts INTEGER NOT NULL DEFAULT 0
) STRICT;
INSERT INTO carried_totals (shelf) VALUES (0), (1), (2), (3);

CREATE TABLE carried_sources (
	shelf INTEGER NOT NULL,
	source TEXT NOT NULL,
	bytes INTEGER NOT NULL,
	PRIMARY KEY (shelf, source)
) STRICT, WITHOUT ROWID;
CREATE INDEX carried_sources_by_bytes ON carried_sources (shelf, bytes);

CREATE TRIGGER shelf_added AFTER INSERT ON relay_packets WHEN NEW.source IS NOT NULL
BEGIN ${tallyShelf("NEW", "+")} END;
CREATE TRIGGER range_added AFTER INSERT ON relay_packets WHEN NEW.spread
BEGIN ${tallyRange("NEW", "+")} END;
CREATE TRIGGER range_joined AFTER UPDATE OF spread ON relay_packets WHEN NEW.spread > OLD.spread
BEGIN ${tallyRange("NEW", "+")} END;
CREATE TRIGGER shelf_removed AFTER DELETE ON relay_packets WHEN OLD.source IS NOT NULL
BEGIN ${tallyShelf("OLD", "-")}
	DELETE FROM carried_sources WHERE shelf = OLD.shelf AND source = OLD.source AND bytes = 0;
END;
CREATE TRIGGER range_removed AFTER DELETE ON relay_packets WHEN OLD.spread
BEGIN ${tallyRange("OLD", "-")} END;`;
