import { NativeModules, Platform } from 'react-native';
import initSqlJs from 'sql.js';

// A string literal, or a positional or numbered placeholder.
const LITERAL_OR_PLACEHOLDER = /'[^']*'|\?\d*/g;
const ANDROID_TYPED_STATEMENT = /^\s*(insert|update|delete)\s/i;

function selectRows(database, sql, parameters) {
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** SQLitePlugin.java binds other statements' parameters as text, and omits empty rows. */
function executeAsAndroid(database, sql, parameters) {
  const rows = selectRows(
    database,
    sql,
    ANDROID_TYPED_STATEMENT.test(sql)
      ? parameters
      : parameters.map(value => String(value ?? '')),
  );
  return rows.length > 0 ? { rows } : {};
}

/** SQLite.m binds every number as a double. sql.js cannot, so the SQL converts it. */
function executeAsIos(database, sql, parameters) {
  let highestPosition = 0;
  const sqlWithDoubles = sql.replace(LITERAL_OR_PLACEHOLDER, token => {
    if (!token.startsWith('?')) {
      return token;
    }
    const position = Number(token.slice(1)) || highestPosition + 1;
    highestPosition = Math.max(highestPosition, position);
    return typeof parameters[position - 1] === 'number'
      ? `(${token} + 0.0)`
      : token;
  });
  return { rows: selectRows(database, sqlWithDoubles, parameters) };
}

function executeStatement(database, { qid, sql, params }) {
  const execute = Platform.OS === 'ios' ? executeAsIos : executeAsAndroid;
  try {
    return { qid, type: 'success', result: execute(database, sql, params) };
  } catch (error) {
    return { qid, type: 'error', result: { message: error.message } };
  }
}

/**
 * Replaces the native half of react-native-sqlite-storage with sql.js, so that
 * the library's JavaScript runs unmodified. Await it before enabling fake timers.
 *
 * The library caches its state by database name, so a test that needs an empty
 * database opens a name that its file has not used.
 */
export async function installNativeSqliteModule() {
  const { Database } = await initSqlJs();
  const databasesByName = new Map();
  let interceptNextCall = null;

  const createNativeMethod = handleCall =>
    jest.fn((options, onSuccess, onError) => {
      const completeCall = () => onSuccess(handleCall(options));
      const intercept = interceptNextCall ?? completeCall;
      interceptNextCall = null;
      // Native code never replies synchronously.
      void Promise.resolve().then(() => intercept({ completeCall, onError }));
    });

  NativeModules.SQLite = {
    open: createNativeMethod(({ name }) => {
      if (!databasesByName.has(name)) {
        databasesByName.set(name, new Database());
      }
      return 'Database opened';
    }),
    backgroundExecuteSqlBatch: createNativeMethod(({ dbargs, executes }) =>
      executes.map(statement =>
        executeStatement(databasesByName.get(dbargs.dbname), statement),
      ),
    ),
  };

  return {
    /** The next native call invokes its error callback and has no effect. */
    failNextCall() {
      interceptNextCall = ({ onError }) => onError('Simulated native failure');
    },

    /** Resolves when the next native call arrives, with a function that completes it. */
    suspendNextCall() {
      return new Promise(resolve => {
        interceptNextCall = ({ completeCall }) => resolve(completeCall);
      });
    },
  };
}
