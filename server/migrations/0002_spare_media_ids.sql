-- Ids that an instance may give to its next uploads. An upload moves its id from here to media.
CREATE TABLE spare_media_ids (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid()
);
