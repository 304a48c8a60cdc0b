/** Says what was done. Any problem is named and makes the command fail. */
export function report(done: string, problems: string[]): void {
  for (const problem of problems) console.log(problem);
  console.log(`${done} Problems found: ${problems.length}.`);
  if (problems.length > 0) process.exitCode = 1;
}
