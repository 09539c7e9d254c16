import { administer } from '../dev/databases.ts';

const drop = (name: string) => administer(`drop database if exists ${name} with (force)`);

async function copy(from: string, to: string) {
  await administer(`create database ${to} template ${from}`);
  await administer(`alter database ${to} set synchronous_commit = off`);
}

/** What a test can do to its own database, behind the server's back. */
export function databaseFaults(url: string) {
  const name = new URL(url).pathname.slice(1);
  const backupName = `${name}_backup`;

  const cutConnections = ({ sparedPid = 0 } = {}) =>
    administer(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = '${name}' and usename = current_user and pid != ${sparedPid}`);

  return {
    cutConnections,
    async backUp() {
      await drop(backupName);
      await cutConnections();
      await copy(name, backupName);
    },
    async restore() {
      await drop(name);
      await copy(backupName, name);
    },
    dropBackup: () => drop(backupName),
  };
}
