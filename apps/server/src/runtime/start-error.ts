/** A reason why a command cannot run, worded for the operator as one line. */
export class StartError extends Error {}
