/** A problem with the input that the operator can fix. The commands print its message without a stack trace. */
export class ImportError extends Error {}
