// The SQL must run on SQLite 3.8.7. Quantities and quoted areas are stored in hundredths.

/** `sequence` is the creation order, which neither timestamps nor random ids give. */
function defineRecordTable(name: string, columns: string): string {
  return `CREATE TABLE ${name} (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    isSample INTEGER NOT NULL,
    ${columns})`;
}

function defineIndex(table: string, ...columns: string[]): string {
  return `CREATE INDEX ${table}_${columns.join('_')} ON ${table} (${columns.join(', ')})`;
}

/** Keeps a row count per value of `column`, because COUNT(*) visits every row. */
function defineCountTriggers(table: string, column: string): string[] {
  const increment = `INSERT OR IGNORE INTO rowCounts VALUES ('${table}', NEW.${column}, 0);
    UPDATE rowCounts SET rowCount = rowCount + 1 WHERE tableName = '${table}' AND value = NEW.${column};`;
  const decrement = `UPDATE rowCounts SET rowCount = rowCount - 1 WHERE tableName = '${table}' AND value = OLD.${column};`;
  return [
    `CREATE TRIGGER ${table}_insert AFTER INSERT ON ${table} BEGIN ${increment} END`,
    `CREATE TRIGGER ${table}_update AFTER UPDATE OF ${column} ON ${table} BEGIN ${decrement} ${increment} END`,
    `CREATE TRIGGER ${table}_delete AFTER DELETE ON ${table} BEGIN ${decrement} END`,
  ];
}

const PARENT_PROJECT =
  'projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE';
const OPTIONAL_PROJECT =
  'projectId TEXT REFERENCES projects (id) ON DELETE SET NULL';

const VERSION_1 = [
  defineRecordTable(
    'projects',
    `title TEXT NOT NULL,
    clientName TEXT NOT NULL,
    clientPhone TEXT NOT NULL,
    clientEmail TEXT NOT NULL,
    siteAddress TEXT NOT NULL,
    startDate TEXT,
    targetDate TEXT,
    stage TEXT NOT NULL,
    notes TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    displayName TEXT NOT NULL,
    searchText TEXT NOT NULL`,
  ),
  defineRecordTable(
    'rooms',
    `${PARENT_PROJECT},
    name TEXT NOT NULL`,
  ),
  defineRecordTable(
    'areas',
    `${PARENT_PROJECT},
    roomId TEXT REFERENCES rooms (id) ON DELETE SET NULL,
    name TEXT NOT NULL,
    surface TEXT NOT NULL,
    lengthMm INTEGER NOT NULL,
    widthMm INTEGER NOT NULL,
    deductionMm2 INTEGER NOT NULL,
    cutouts TEXT NOT NULL,
    netAreaMm2 INTEGER NOT NULL`,
  ),
  defineRecordTable(
    'layouts',
    `areaId TEXT NOT NULL UNIQUE REFERENCES areas (id) ON DELETE CASCADE,
    tileLengthMm REAL NOT NULL,
    tileWidthMm REAL NOT NULL,
    jointWidthMm REAL NOT NULL,
    perimeterGapMm REAL NOT NULL,
    kerfMm REAL NOT NULL,
    pattern TEXT NOT NULL,
    rowDirection TEXT NOT NULL,
    originMode TEXT NOT NULL,
    originXMm REAL NOT NULL,
    originYMm REAL NOT NULL`,
  ),
  defineRecordTable(
    'calculations',
    `${OPTIONAL_PROJECT},
    label TEXT NOT NULL,
    currencyCode TEXT NOT NULL,
    inputs TEXT NOT NULL,
    results TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    searchText TEXT NOT NULL`,
  ),
  defineRecordTable(
    'materials',
    `${PARENT_PROJECT},
    sourceCalculationId TEXT REFERENCES calculations (id) ON DELETE SET NULL,
    sourceEstimate TEXT,
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    unit TEXT NOT NULL,
    quantityNeeded INTEGER NOT NULL,
    unitPriceMinor INTEGER,
    currencyCode TEXT NOT NULL`,
  ),
  defineRecordTable(
    'tasks',
    `${PARENT_PROJECT},
    title TEXT NOT NULL,
    dueDate TEXT,
    isDone INTEGER NOT NULL`,
  ),
  defineRecordTable(
    'orders',
    `${PARENT_PROJECT},
    materialId TEXT REFERENCES materials (id) ON DELETE SET NULL,
    materialName TEXT NOT NULL,
    unit TEXT NOT NULL,
    supplier TEXT NOT NULL,
    quantity INTEGER NOT NULL,
    orderDate TEXT NOT NULL,
    expectedDate TEXT,
    status TEXT NOT NULL,
    normalizedSupplier TEXT NOT NULL`,
  ),
  defineRecordTable(
    'services',
    `name TEXT NOT NULL,
    description TEXT NOT NULL,
    laborRateMinor INTEGER,
    materialRateMinor INTEGER,
    currencyCode TEXT NOT NULL,
    isActive INTEGER NOT NULL`,
  ),
  defineRecordTable(
    'quotes',
    `${OPTIONAL_PROJECT},
    serviceId TEXT REFERENCES services (id) ON DELETE SET NULL,
    number TEXT NOT NULL UNIQUE,
    serviceName TEXT NOT NULL,
    clientName TEXT NOT NULL,
    currencyCode TEXT NOT NULL,
    areaM2 INTEGER NOT NULL,
    laborRateMinor INTEGER NOT NULL,
    materialRateMinor INTEGER NOT NULL,
    discountPct REAL NOT NULL,
    taxLabel TEXT NOT NULL,
    taxPct REAL NOT NULL,
    depositPct REAL NOT NULL,
    status TEXT NOT NULL,
    issueDate TEXT NOT NULL,
    validUntil TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    totalMinor INTEGER NOT NULL,
    searchText TEXT NOT NULL`,
  ),
  defineRecordTable(
    'inquiries',
    `${OPTIONAL_PROJECT},
    name TEXT NOT NULL,
    contact TEXT NOT NULL,
    message TEXT NOT NULL,
    status TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    searchText TEXT NOT NULL`,
  ),
  defineRecordTable(
    'timelineEntries',
    `year INTEGER NOT NULL,
    title TEXT NOT NULL,
    text TEXT NOT NULL`,
  ),
  defineRecordTable(
    'teamRoles',
    `role TEXT NOT NULL,
    duties TEXT NOT NULL`,
  ),
  defineRecordTable(
    'companyTexts',
    `key TEXT NOT NULL UNIQUE,
    body TEXT NOT NULL`,
  ),
  defineRecordTable(
    'businessProfiles',
    `name TEXT NOT NULL,
    phone TEXT NOT NULL,
    email TEXT NOT NULL,
    quoteTerms TEXT NOT NULL`,
  ),
  `CREATE TABLE quoteLines (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    quoteId TEXT NOT NULL REFERENCES quotes (id) ON DELETE CASCADE,
    sourceEstimate TEXT,
    description TEXT NOT NULL,
    quantity INTEGER NOT NULL,
    unit TEXT NOT NULL,
    unitPriceMinor INTEGER NOT NULL)`,
  'CREATE TABLE quoteCounters (year INTEGER PRIMARY KEY, lastNumber INTEGER NOT NULL)',
  'CREATE TABLE flags (name TEXT PRIMARY KEY)',
  `CREATE TABLE rowCounts (
    tableName TEXT NOT NULL,
    value TEXT NOT NULL,
    rowCount INTEGER NOT NULL,
    PRIMARY KEY (tableName, value))`,
  ...defineCountTriggers('projects', 'stage'),
  ...defineCountTriggers('quotes', 'status'),
  ...defineCountTriggers('inquiries', 'status'),
  defineIndex('projects', 'stage'),
  defineIndex('rooms', 'projectId'),
  defineIndex('areas', 'projectId'),
  defineIndex('areas', 'roomId'),
  defineIndex('calculations', 'projectId'),
  defineIndex('calculations', 'currencyCode'),
  defineIndex('materials', 'projectId'),
  defineIndex('materials', 'sourceCalculationId'),
  defineIndex('tasks', 'projectId'),
  defineIndex('tasks', 'isDone', 'dueDate'),
  defineIndex('orders', 'projectId'),
  defineIndex('orders', 'materialId'),
  defineIndex('orders', 'status'),
  defineIndex('quotes', 'projectId'),
  defineIndex('quotes', 'serviceId'),
  defineIndex('quotes', 'status'),
  defineIndex('quoteLines', 'quoteId'),
  defineIndex('inquiries', 'projectId'),
  defineIndex('inquiries', 'status'),
  // Partial indexes hold only the samples, so counting them does not scan the user's records.
  ...[
    'projects',
    'rooms',
    'areas',
    'layouts',
    'calculations',
    'materials',
    'tasks',
    'orders',
    'quotes',
    'inquiries',
  ].map(
    table =>
      `CREATE INDEX ${table}_samples ON ${table} (isSample) WHERE isSample = 1`,
  ),
];

/** Entry n upgrades schema version n to n + 1. A released entry is never edited. */
export const MIGRATIONS: readonly (readonly string[])[] = [VERSION_1];
