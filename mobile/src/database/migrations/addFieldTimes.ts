/**
 * `base_updated_at_ms` is the `updatedAt` of the server version that a row's
 * pending changes replace, or 0 if that is unknown.
 */
export const ADD_FIELD_TIMES = `
  ALTER TABLE favourites ADD COLUMN route_updated_at_ms INTEGER;
  ALTER TABLE favourites ADD COLUMN is_on_server INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE favourites ADD COLUMN base_updated_at_ms INTEGER NOT NULL DEFAULT 0;
  UPDATE favourites SET base_updated_at_ms = updated_at_ms WHERE sync_state = 'synced';
  UPDATE favourites SET is_on_server = 1 WHERE sync_state = 'synced'
    OR (updated_at_ms > saved_at_ms AND refusal_code IS NOT 'favourite_limit_reached');

  ALTER TABLE recordings ADD COLUMN name TEXT;
  ALTER TABLE recordings ADD COLUMN name_updated_at_ms INTEGER;
  ALTER TABLE recordings ADD COLUMN base_updated_at_ms INTEGER NOT NULL DEFAULT 0;
  UPDATE recordings SET base_updated_at_ms = updated_at_ms WHERE sync_state = 'synced';

  CREATE TABLE server_clock (
    offset_ms INTEGER NOT NULL,
    measured_at_ms INTEGER
  );
  INSERT INTO server_clock VALUES (0, NULL);
`;
