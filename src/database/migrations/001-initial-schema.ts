export const INITIAL_SCHEMA = `
CREATE TABLE platforms (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  normalizedName TEXT NOT NULL UNIQUE,
  archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1)),
  colorIndex INTEGER NOT NULL CHECK (colorIndex >= 0),
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE categories (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  normalizedName TEXT NOT NULL UNIQUE,
  archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1)),
  colorIndex INTEGER NOT NULL CHECK (colorIndex >= 0),
  seedKey TEXT
) STRICT;

CREATE TABLE vehicles (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  type TEXT NOT NULL CHECK (type IN ('motorcycle', 'car', 'bicycle', 'other')),
  odometerKm INTEGER NOT NULL CHECK (odometerKm >= 0),
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE recurringExpenses (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  amountCents INTEGER NOT NULL CHECK (amountCents BETWEEN 1 AND 9999999),
  categoryId TEXT NOT NULL REFERENCES categories (id),
  frequency TEXT NOT NULL CHECK (frequency IN ('weekly', 'monthly')),
  anchorDate TEXT NOT NULL,
  nextDate TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE earnings (
  id TEXT PRIMARY KEY,
  amountCents INTEGER NOT NULL CHECK (amountCents BETWEEN 1 AND 9999999),
  date TEXT NOT NULL,
  platformId TEXT NOT NULL REFERENCES platforms (id),
  note TEXT CHECK (length(note) <= 200),
  normalizedNote TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
-- The indexes on date cover totals and search, so a scan of them reads no table rows.
CREATE INDEX earningsByDate ON earnings (date, platformId, amountCents, normalizedNote);
CREATE INDEX earningsByPlatform ON earnings (platformId);

CREATE TABLE expenses (
  id TEXT PRIMARY KEY,
  amountCents INTEGER NOT NULL CHECK (amountCents BETWEEN 1 AND 9999999),
  date TEXT NOT NULL,
  categoryId TEXT NOT NULL REFERENCES categories (id),
  vehicleId TEXT REFERENCES vehicles (id) ON DELETE SET NULL,
  recurringExpenseId TEXT REFERENCES recurringExpenses (id) ON DELETE SET NULL,
  note TEXT CHECK (length(note) <= 200),
  normalizedNote TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX expensesByDate ON expenses (date, categoryId, amountCents, normalizedNote);
CREATE INDEX expensesByCategory ON expenses (categoryId);

CREATE TABLE buckets (
  key TEXT PRIMARY KEY
    CHECK (key IN ('fuel', 'maintenance', 'pension', 'vacation', 'savings', 'profit')),
  percent INTEGER NOT NULL CHECK (percent BETWEEN 0 AND 100),
  "order" INTEGER NOT NULL
) STRICT;
INSERT INTO buckets VALUES
  ('fuel', 25, 0), ('maintenance', 10, 1), ('pension', 5, 2),
  ('vacation', 5, 3), ('savings', 10, 4), ('profit', 45, 5);

CREATE TABLE serviceRecords (
  id TEXT PRIMARY KEY,
  vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  odometerKm INTEGER NOT NULL CHECK (odometerKm >= 0),
  serviceType TEXT NOT NULL,
  costCents INTEGER NOT NULL CHECK (costCents >= 0),
  workshop TEXT,
  note TEXT,
  -- Not a foreign key, so that undoing the deletion of the expense also restores the link.
  expenseId TEXT
) STRICT;
CREATE INDEX serviceRecordsByVehicle ON serviceRecords (vehicleId, date);

CREATE TABLE reminders (
  id TEXT PRIMARY KEY,
  vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
  title TEXT NOT NULL,
  dueDate TEXT,
  dueOdometerKm INTEGER CHECK (dueOdometerKm >= 0),
  notifyDaysBefore INTEGER NOT NULL CHECK (notifyDaysBefore BETWEEN 0 AND 30),
  repeatMonths INTEGER CHECK (repeatMonths >= 1),
  repeatKm INTEGER CHECK (repeatKm >= 1000),
  status TEXT NOT NULL CHECK (status IN ('pending', 'due', 'done')),
  notificationId TEXT,
  notifiedAt TEXT,
  completedAt TEXT,
  CHECK (dueDate IS NOT NULL OR dueOdometerKm IS NOT NULL)
) STRICT;
CREATE INDEX remindersByVehicle ON reminders (vehicleId);
CREATE INDEX remindersByStatus ON reminders (status);

CREATE TABLE workLogs (
  date TEXT PRIMARY KEY,
  durationMinutes INTEGER CHECK (durationMinutes BETWEEN 1 AND 1440),
  distanceKm REAL CHECK (distanceKm > 0),
  CHECK (durationMinutes IS NOT NULL OR distanceKm IS NOT NULL)
) STRICT;

CREATE VIEW lookups AS
  SELECT 'platform' AS kind, rowid AS sequence, id, name, archived, colorIndex, NULL AS seedKey,
    EXISTS (SELECT 1 FROM earnings WHERE platformId = platforms.id) AS isUsed
  FROM platforms
  UNION ALL
  SELECT 'category', rowid, id, name, archived, colorIndex, seedKey,
    EXISTS (SELECT 1 FROM expenses WHERE categoryId = categories.id)
      OR EXISTS (SELECT 1 FROM recurringExpenses WHERE categoryId = categories.id)
  FROM categories;
`;
