/** An image id or a link target has no foreign key, because it may name bundled content. */
export const CREATE_LIBRARY = `
CREATE TABLE learners (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  image_id TEXT
) STRICT;

CREATE TABLE images (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  source TEXT NOT NULL CHECK (source IN ('camera', 'gallery', 'web')),
  path TEXT NOT NULL,
  thumbnail_path TEXT NOT NULL,
  attribution TEXT,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX images_by_created_at ON images (created_at);

-- A tag's id is its normalized name.
CREATE TABLE tags (
  id TEXT PRIMARY KEY CHECK (id <> ''),
  name TEXT NOT NULL
) STRICT;

CREATE TABLE image_tags (
  image_id TEXT NOT NULL,
  tag_id TEXT NOT NULL REFERENCES tags ON DELETE CASCADE,
  PRIMARY KEY (image_id, tag_id)
) STRICT;
CREATE INDEX image_tags_by_tag ON image_tags (tag_id);

CREATE TABLE audio_clips (
  id TEXT PRIMARY KEY,
  path TEXT NOT NULL,
  duration_ms REAL NOT NULL CHECK (duration_ms >= 0)
) STRICT;

CREATE TABLE videos (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  path TEXT NOT NULL,
  poster_path TEXT,
  duration_sec REAL NOT NULL CHECK (duration_sec >= 0),
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE items (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('schedule', 'board', 'story')),
  title TEXT NOT NULL,
  learner_id TEXT REFERENCES learners ON DELETE SET NULL,
  updated_at TEXT NOT NULL,
  default_format TEXT CHECK (default_format IN ('review', 'presentation', 'firstThen')),
  steps_per_screen INTEGER CHECK (steps_per_screen BETWEEN 2 AND 6),
  resets_daily INTEGER CHECK (resets_daily IN (0, 1)),
  source_classic_id TEXT,
  -- The time of the last step change, while a schedule is started and not finished.
  in_progress_at TEXT,
  CHECK (kind <> 'schedule' OR (
    default_format IS NOT NULL
    AND steps_per_screen IS NOT NULL
    AND resets_daily IS NOT NULL
  ))
) STRICT;
CREATE INDEX items_by_kind ON items (kind, updated_at);
CREATE INDEX items_by_learner ON items (learner_id);
CREATE INDEX items_in_progress ON items (in_progress_at)
  WHERE in_progress_at IS NOT NULL;

CREATE TABLE entries (
  item_id TEXT NOT NULL REFERENCES items ON DELETE CASCADE,
  id TEXT NOT NULL CHECK (id <> ''),
  position INTEGER NOT NULL,
  text TEXT NOT NULL,
  image_id TEXT,
  audio_id TEXT REFERENCES audio_clips,
  link_type TEXT CHECK (link_type IN ('timer', 'board', 'story', 'clip')),
  link_target_id TEXT CHECK (link_target_id <> ''),
  link_duration_sec REAL CHECK (link_duration_sec BETWEEN 1 AND 86399),
  PRIMARY KEY (item_id, id),
  UNIQUE (item_id, position),
  CHECK ((link_type IS NULL) = (link_target_id IS NULL AND link_duration_sec IS NULL))
) STRICT;
CREATE INDEX entries_by_image ON entries (image_id);
CREATE INDEX entries_by_audio ON entries (audio_id);
CREATE INDEX entries_by_link_target ON entries (link_target_id);

CREATE TABLE step_progress (
  item_id TEXT NOT NULL,
  entry_id TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('open', 'done', 'skipped')),
  choice_text TEXT,
  choice_image_id TEXT,
  changed_at TEXT NOT NULL,
  PRIMARY KEY (item_id, entry_id),
  FOREIGN KEY (item_id, entry_id) REFERENCES entries (item_id, id) ON DELETE CASCADE
) STRICT;

CREATE TABLE timer_presets (
  id TEXT PRIMARY KEY,
  image_id TEXT,
  duration_sec REAL NOT NULL CHECK (duration_sec BETWEEN 1 AND 86399),
  sound_enabled INTEGER NOT NULL CHECK (sound_enabled IN (0, 1))
) STRICT;

CREATE TABLE voice_pairs (
  id TEXT PRIMARY KEY,
  phrase TEXT NOT NULL,
  learner_id TEXT REFERENCES learners ON DELETE SET NULL,
  teacher_audio_id TEXT NOT NULL REFERENCES audio_clips,
  student_audio_id TEXT REFERENCES audio_clips,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX voice_pairs_by_teacher_audio ON voice_pairs (teacher_audio_id);
CREATE INDEX voice_pairs_by_student_audio ON voice_pairs (student_audio_id);

CREATE TABLE module_progress (
  module_id TEXT PRIMARY KEY,
  score REAL NOT NULL CHECK (score BETWEEN 0 AND 100),
  completed INTEGER NOT NULL CHECK (completed IN (0, 1))
) STRICT;

CREATE TABLE volume_settings (
  learner_id TEXT REFERENCES learners ON DELETE CASCADE,
  low_db REAL NOT NULL,
  high_db REAL NOT NULL
) STRICT;
CREATE UNIQUE INDEX volume_settings_by_learner
  ON volume_settings (ifnull(learner_id, ''));

CREATE TABLE tempo_settings (
  singleton INTEGER NOT NULL UNIQUE DEFAULT 1 CHECK (singleton = 1),
  image_id TEXT,
  bpm REAL NOT NULL CHECK (bpm > 0)
) STRICT;

CREATE TABLE backup_state (
  singleton INTEGER NOT NULL UNIQUE DEFAULT 1 CHECK (singleton = 1),
  account_id TEXT,
  last_backup_at TEXT,
  -- A JSON array: the base revision, then its ancestors.
  base_revisions TEXT NOT NULL DEFAULT '[]',
  -- A JSON value.
  queued_job TEXT NOT NULL DEFAULT 'null'
) STRICT;
INSERT INTO backup_state DEFAULT VALUES;

CREATE TABLE base_hashes (
  record_key TEXT PRIMARY KEY,
  hash TEXT NOT NULL
) STRICT, WITHOUT ROWID;

-- The SHA-256 of each file that the account's backup is known to hold.
CREATE TABLE remote_keys (
  remote_key TEXT PRIMARY KEY
) STRICT, WITHOUT ROWID;

CREATE VIEW referenced_audio (id) AS
  SELECT audio_id FROM entries WHERE audio_id IS NOT NULL
  UNION ALL SELECT teacher_audio_id FROM voice_pairs
  UNION ALL SELECT student_audio_id FROM voice_pairs WHERE student_audio_id IS NOT NULL;

CREATE VIEW referenced_media (path) AS
  SELECT path FROM images
  UNION ALL SELECT thumbnail_path FROM images
  UNION ALL SELECT path FROM audio_clips
  UNION ALL SELECT path FROM videos
  UNION ALL SELECT poster_path FROM videos WHERE poster_path IS NOT NULL;
`;
