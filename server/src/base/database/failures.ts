/** An error and everything behind it, since Drizzle wraps the driver's own. */
function causes(error: unknown): Error[] {
  return error instanceof Error ? [error, ...causes(error.cause)] : [];
}

const codeOf = (error: Error) => ('code' in error ? String(error.code) : '');

// SQLSTATE class 08, a server that is stopping, starting or out of connections, and the socket's own codes.
const unreachable =
  /^(08...|57P0[123]|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg gives these no code.
const connectionLost = /^(Connection terminated|Client has encountered a connection error|timeout exceeded)/;

/** The database cannot be reached just now, so the same request may work later. */
export const isUnavailable = (error: unknown) =>
  causes(error).some((cause) => unreachable.test(codeOf(cause)) || connectionLost.test(cause.message));

export const isDiskFull = (error: unknown) =>
  causes(error).some((cause) => ['53100', 'ENOSPC', 'EDQUOT'].includes(codeOf(cause)));

/** The name of the unique key, foreign key or check that refused a write. */
export function violatedConstraint(error: unknown): string | undefined {
  const violation = causes(error).find((cause) => codeOf(cause).startsWith('23'));
  return violation && 'constraint' in violation && typeof violation.constraint === 'string'
    ? violation.constraint
    : undefined;
}
