export const historyRepairs = `
-- Search folds more letters than 0.1.0 did. Stored messages are folded again after the start.
INSERT INTO backlog (task, subject)
SELECT 'refold messages', CAST(rowid AS TEXT) FROM messages ORDER BY rowid DESC LIMIT 1;

-- 0.1.0 left a deleted chat off the list even when it had a new draft.
UPDATE conversations SET activity = 0 WHERE activity IS NULL
AND id IN (SELECT conversationId FROM drafts) AND id IN (SELECT id FROM contacts);

ALTER TABLE blocks ADD COLUMN nickname TEXT;
UPDATE blocks SET nickname = (SELECT nickname FROM contacts WHERE contacts.id = blocks.id);
ALTER TABLE reports ADD COLUMN label TEXT;
ALTER TABLE evidence ADD COLUMN point BLOB;
UPDATE evidence SET point = (SELECT detail FROM messages WHERE messages.id = evidence.id) WHERE type = 'point';`;
