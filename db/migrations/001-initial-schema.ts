export const INITIAL_SCHEMA = `
CREATE TABLE goals (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('smoking', 'vaping', 'no_contact', 'other')),
  label TEXT NOT NULL,
  startAt INTEGER NOT NULL,
  dailyCost REAL,
  unitsPerDay REAL,
  currency TEXT NOT NULL,
  reason TEXT NOT NULL,
  plan TEXT NOT NULL,
  active INTEGER NOT NULL,
  archived INTEGER NOT NULL,
  ownWordsPromptDismissed INTEGER NOT NULL,
  followUpDismissedAt INTEGER,
  createdAt INTEGER NOT NULL
) STRICT;

CREATE TABLE cravings (
  id TEXT PRIMARY KEY,
  goalId TEXT NOT NULL REFERENCES goals (id),
  at INTEGER NOT NULL,
  utcOffsetMinutes INTEGER NOT NULL,
  intensity INTEGER NOT NULL CHECK (intensity BETWEEN 1 AND 5),
  outcome TEXT NOT NULL CHECK (outcome IN ('resisted', 'gave_in', 'undecided')),
  triggers TEXT NOT NULL,
  note TEXT NOT NULL,
  breathingSeconds INTEGER NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;
CREATE INDEX cravingsByTime ON cravings (goalId, at, id);
CREATE INDEX cravingsByOutcome ON cravings (goalId, outcome, at);
CREATE INDEX undecidedCravings ON cravings (goalId, createdAt) WHERE outcome = 'undecided';

-- Maintained by the triggers below, so that Home's count does not scan the history.
CREATE TABLE goalTotals (
  goalId TEXT PRIMARY KEY REFERENCES goals (id),
  resistedCount INTEGER NOT NULL
) STRICT;
CREATE TRIGGER createGoalTotals AFTER INSERT ON goals BEGIN
  INSERT INTO goalTotals VALUES (NEW.id, 0);
END;
CREATE TRIGGER countInsertedCraving AFTER INSERT ON cravings WHEN NEW.outcome = 'resisted' BEGIN
  UPDATE goalTotals SET resistedCount = resistedCount + 1 WHERE goalId = NEW.goalId;
END;
CREATE TRIGGER countDeletedCraving AFTER DELETE ON cravings WHEN OLD.outcome = 'resisted' BEGIN
  UPDATE goalTotals SET resistedCount = resistedCount - 1 WHERE goalId = OLD.goalId;
END;
CREATE TRIGGER countUpdatedCraving AFTER UPDATE OF outcome, goalId ON cravings BEGIN
  UPDATE goalTotals SET resistedCount = resistedCount - 1 WHERE goalId = OLD.goalId AND OLD.outcome = 'resisted';
  UPDATE goalTotals SET resistedCount = resistedCount + 1 WHERE goalId = NEW.goalId AND NEW.outcome = 'resisted';
END;

CREATE TABLE slips (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  goalId TEXT NOT NULL REFERENCES goals (id),
  at INTEGER NOT NULL,
  utcOffsetMinutes INTEGER NOT NULL,
  previousStartAt INTEGER NOT NULL,
  note TEXT,
  cravingId TEXT REFERENCES cravings (id) ON DELETE SET NULL
) STRICT;
CREATE INDEX slipsByTime ON slips (goalId, at);
CREATE INDEX slipsByCraving ON slips (cravingId);

CREATE TABLE milestoneHits (
  goalId TEXT NOT NULL REFERENCES goals (id),
  milestoneId TEXT NOT NULL,
  streakStartAt INTEGER NOT NULL,
  reachedAt INTEGER NOT NULL,
  PRIMARY KEY (goalId, streakStartAt, milestoneId)
) STRICT;

CREATE TABLE drafts (
  id TEXT PRIMARY KEY,
  goalId TEXT NOT NULL REFERENCES goals (id),
  at INTEGER NOT NULL,
  text TEXT NOT NULL
) STRICT;
CREATE INDEX draftsByTime ON drafts (goalId, at);

CREATE TABLE settings (
  key TEXT PRIMARY KEY,
  json TEXT NOT NULL
) STRICT;

CREATE TABLE crashReports (
  sequence INTEGER PRIMARY KEY,
  json TEXT NOT NULL
) STRICT;
`;
