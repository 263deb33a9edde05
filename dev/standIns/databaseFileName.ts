export const DATABASE_FILE_NAME = 'tilewright.db';
