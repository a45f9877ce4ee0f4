export const cardColumns = `
-- The audience that the avatar returns to when Sociable is turned off.
ALTER TABLE profile_fields ADD COLUMN beforeSociable TEXT;
-- 0.1.0 did not record it, so a public avatar returns to the default.
UPDATE profile_fields SET beforeSociable = 'contacts' WHERE id = 'avatar' AND audience = 'public';

-- NULL if there is nothing but an avatar to erase. Cards that are held already get a week.
ALTER TABLE contact_cards ADD COLUMN expiresAt INTEGER;
UPDATE contact_cards SET expiresAt = (SELECT counter FROM lifetime) + 604800000;
CREATE INDEX contact_cards_by_expiry ON contact_cards (expiresAt);

ALTER TABLE wifi_choices ADD COLUMN paused INTEGER NOT NULL DEFAULT 0;`;
