import { OperatorError } from '../operatorError.ts';

/** Runs a process's main function, and exits with code 1 after printing an `OperatorError`. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
