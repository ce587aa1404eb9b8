import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runProgram } from '../support/builtServer';
import { findFreePort } from '../support/mockServer';

const ROOT_USER_ID = 0;

export type PostgresCluster = {
  databaseUrl: string;
  start: () => Promise<void>;
  /** Ends every process without a checkpoint, so the next start has to replay the write-ahead log. */
  crash: () => Promise<void>;
  /** Stops the cluster and deletes its files. */
  remove: () => Promise<void>;
};

async function readProgramOutput(program: string, programArguments: string[]): Promise<string> {
  const { stdout } = await runProgram(program, programArguments);
  return stdout.trim();
}

/** PostgreSQL refuses to run as root, so root runs it as the `postgres` user. */
async function findClusterOwner(): Promise<{ uid: number; gid: number } | undefined> {
  if (process.getuid?.() !== ROOT_USER_ID) {
    return undefined;
  }
  return {
    uid: Number(await readProgramOutput('id', ['-u', 'postgres'])),
    gid: Number(await readProgramOutput('id', ['-g', 'postgres'])),
  };
}

/** Creates and starts a cluster in a temporary directory, with the programs that `pg_config` names. */
export async function createPostgresCluster(): Promise<PostgresCluster> {
  const programDirectory = await readProgramOutput('pg_config', ['--bindir']);
  const directory = await mkdtemp(join(tmpdir(), 'patiowright-cluster-'));
  const port = await findFreePort();
  const owner = await findClusterOwner();
  if (owner) {
    await chown(directory, owner.uid, owner.gid);
  }

  async function runClusterProgram(name: string, programArguments: string[]): Promise<void> {
    const options = { ...owner, cwd: directory, env: { PGDATA: join(directory, 'data'), LC_ALL: 'C' } };
    await runProgram(join(programDirectory, name), programArguments, options);
  }

  const serverOptions = `-h 127.0.0.1 -p ${port} -k ${directory}`;
  const start = () => runClusterProgram('pg_ctl', ['start', '--log=postgres.log', `--options=${serverOptions}`]);
  const crash = () => runClusterProgram('pg_ctl', ['stop', '--mode=immediate']);
  const remove = () => crash().finally(() => rm(directory, { recursive: true }));

  await runClusterProgram('initdb', ['--username=postgres', '--auth=trust', '--encoding=UTF8']);
  await start();
  return { databaseUrl: `postgres://postgres@127.0.0.1:${port}/postgres`, start, crash, remove };
}
