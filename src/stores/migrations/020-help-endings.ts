export const helpEndingTables = `
ALTER TABLE outbox ADD COLUMN edition BLOB;
-- For a public packet: its author's key and topic, and its revision.
ALTER TABLE relay_packets ADD COLUMN series BLOB;
ALTER TABLE relay_packets ADD COLUMN revision INTEGER;
CREATE INDEX relay_packets_by_series ON relay_packets (series, revision) WHERE series IS NOT NULL;

ALTER TABLE posts ADD COLUMN atPlace INTEGER NOT NULL DEFAULT 0;
ALTER TABLE posts ADD COLUMN resolved INTEGER NOT NULL DEFAULT 0;
ALTER TABLE posts ADD COLUMN followed INTEGER NOT NULL DEFAULT 0;
ALTER TABLE waves ADD COLUMN quote TEXT;

ALTER TABLE sos_statuses ADD COLUMN pointAge INTEGER;
ALTER TABLE sos_statuses ADD COLUMN noticed INTEGER NOT NULL DEFAULT 0;
ALTER TABLE sos_statuses ADD COLUMN followed INTEGER NOT NULL DEFAULT 0;
ALTER TABLE sos_statuses ADD COLUMN hidden INTEGER NOT NULL DEFAULT 0;
UPDATE sos_statuses SET noticed = 1;

ALTER TABLE own_sos ADD COLUMN pointAge INTEGER;
ALTER TABLE own_sos ADD COLUMN locating INTEGER NOT NULL DEFAULT 0;
ALTER TABLE own_sos ADD COLUMN wentPublic INTEGER NOT NULL DEFAULT 0;
UPDATE own_sos SET wentPublic = publicRevision > 0;
-- In protected mode, 0.1.0 held back the withdrawal of a public SOS.
INSERT OR IGNORE INTO resends (id, expiresAt) SELECT 'sos:everyone', expiresAt FROM own_sos WHERE owedToPublic;

ALTER TABLE moment_recipients ADD COLUMN givenUp INTEGER NOT NULL DEFAULT 0;`;
