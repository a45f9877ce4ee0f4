export const inPersonTables = `
CREATE TABLE unfinished_pairs (
	id TEXT PRIMARY KEY,
	personId TEXT NOT NULL,
	nickname TEXT NOT NULL,
	wrappedSecret BLOB NOT NULL,
	role TEXT NOT NULL,
	rank INTEGER NOT NULL
) STRICT;

-- A row outlives its contact, so that being added again gives nobody a second ask.
CREATE TABLE find_asks (
	personId TEXT NOT NULL,
	asker TEXT NOT NULL,
	state TEXT NOT NULL,
	PRIMARY KEY (personId, asker)
) STRICT, WITHOUT ROWID;

-- A past search is the only sign that 0.1.0 kept of a permission since withdrawn.
INSERT INTO find_asks SELECT id, 'them', 'closed' FROM contacts
WHERE findAllowed OR id IN (SELECT id FROM seekers);
INSERT INTO find_asks SELECT id, 'me', 'closed' FROM contacts
WHERE findAllowedByThem OR id IN (SELECT id FROM searches);`;
