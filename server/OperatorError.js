/** A problem that whoever runs the command can put right. It is printed as one line. */
export class OperatorError extends Error {}
