-- Run once on a restored database, before the server starts.

-- Makes every phone pull again, and upload the records that the backup lacks.
UPDATE users SET sync_epoch = gen_random_uuid();

-- The backup may hold sessions and codes that were revoked or used since.
DELETE FROM sessions;
DELETE FROM sign_in_codes;
