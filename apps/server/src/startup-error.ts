/** A reason the command cannot run that its user can fix. It is printed as one line, with no stack. */
export class StartupError extends Error {}
