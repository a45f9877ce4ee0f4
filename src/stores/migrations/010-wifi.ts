// The user's answer for one large file. With no row, they have not been asked.
export const wifiTables = `
CREATE TABLE wifi_choices (
	id TEXT PRIMARY KEY REFERENCES attachments ON DELETE CASCADE,
	approved INTEGER NOT NULL
) STRICT;`;
