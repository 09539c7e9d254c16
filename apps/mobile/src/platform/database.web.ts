export { openSqlite as openDatabase } from './open-sqlite';
