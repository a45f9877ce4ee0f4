// A search in 0.1.0 lasted ten minutes, and was live throughout.
const sessionColumns = (table: string): string => `
ALTER TABLE ${table} ADD COLUMN startedAt INTEGER NOT NULL DEFAULT 0;
ALTER TABLE ${table} ADD COLUMN liveUntil INTEGER;
UPDATE ${table} SET startedAt = expiresAt - 600000, liveUntil = expiresAt WHERE expiresAt IS NOT NULL;
UPDATE ${table} SET outcome = 'ended' WHERE outcome = 'unseen';`;

export const waitingSearchTables = `
${sessionColumns("searches")}
ALTER TABLE searches DROP COLUMN detectedAt;
ALTER TABLE searches ADD COLUMN relayedAt INTEGER;
ALTER TABLE searches ADD COLUMN toldAt INTEGER;
ALTER TABLE searches ADD COLUMN answeredAt INTEGER;

${sessionColumns("seekers")}
ALTER TABLE seekers ADD COLUMN round INTEGER NOT NULL DEFAULT 0;
ALTER TABLE seekers ADD COLUMN toldRound INTEGER;
ALTER TABLE seekers ADD COLUMN heardAt INTEGER;
ALTER TABLE seekers ADD COLUMN ringEnd TEXT;
ALTER TABLE seekers ADD COLUMN answer TEXT;

CREATE TABLE last_in_range (
	id TEXT PRIMARY KEY REFERENCES contacts ON DELETE CASCADE,
	seenOn INTEGER NOT NULL,
	expiresAt INTEGER NOT NULL
) STRICT;

-- Find was allowed to these contacts before it showed when the user was last in range.
CREATE TABLE early_find_grants (
	id TEXT PRIMARY KEY REFERENCES contacts ON DELETE CASCADE,
	notified INTEGER NOT NULL DEFAULT 0
) STRICT;
INSERT INTO early_find_grants (id) SELECT id FROM contacts WHERE findAllowed = 1;`;
