import { getErrorCode } from '../db/errors.ts';
import { ProblemError } from '../http/problems.ts';
import { OperatorError } from '../operatorError.ts';

function isArgumentError(error: unknown): error is Error {
  return getErrorCode(error)?.startsWith('ERR_PARSE_ARGS') ?? false;
}

/** Runs a process's main function. A failure that the operator can fix prints as one line. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(
      error instanceof OperatorError ||
      error instanceof ProblemError ||
      isArgumentError(error)
    )) {
      throw error;
    }
    console.error(error.message);
    process.exit(1);
  }
}
