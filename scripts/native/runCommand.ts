import { execFileSync } from 'node:child_process';

/** Returns the command's standard output, passes its standard error through, and throws on a non-zero exit code. */
export function runCommand(command: string, commandArguments: string[]): string {
  return execFileSync(command, commandArguments, { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
}
