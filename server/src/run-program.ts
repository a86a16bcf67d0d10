/** Ends a program that fails with the reason alone, since a stack tells an operator nothing. */
export function runProgram(main: () => Promise<unknown>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
