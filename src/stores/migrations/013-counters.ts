export const counterTables = `
-- One table for every quota.
ALTER TABLE recent_alerts RENAME TO quota_uses;
ALTER TABLE quota_uses RENAME COLUMN link TO source;
ALTER TABLE photo_servings DROP COLUMN requests;

-- One table for revision numbers. A subject is a contact, a membership or an attachment.
ALTER TABLE updates RENAME COLUMN contactId TO subject;

INSERT INTO updates (subject, topic, sentRevision, heardRevision)
	SELECT id, 'membership', toldRevision, heardRevision FROM memberships;
ALTER TABLE memberships DROP COLUMN toldRevision;
ALTER TABLE memberships DROP COLUMN heardRevision;
CREATE TRIGGER membership_deleted AFTER DELETE ON memberships
	BEGIN DELETE FROM updates WHERE subject = OLD.id; END;

INSERT INTO updates (subject, topic, sentRevision, heardRevision)
	SELECT id, 'file', toldRevision, heardRevision FROM attachments;
ALTER TABLE attachments DROP COLUMN toldRevision;
ALTER TABLE attachments DROP COLUMN heardRevision;
CREATE TRIGGER attachment_deleted AFTER DELETE ON attachments
	BEGIN DELETE FROM updates WHERE subject = OLD.id; END;`;
