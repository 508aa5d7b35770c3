import { ImportError } from './ImportError';

function isArgumentError(error: unknown): error is Error {
  return error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');
}

/** Prints the command's result, or its error with exit code 1. */
export async function runCommand(command: () => Promise<string>): Promise<void> {
  try {
    console.log(await command());
  } catch (error) {
    console.error(error instanceof ImportError || isArgumentError(error) ? error.message : error);
    process.exitCode = 1;
  }
}
