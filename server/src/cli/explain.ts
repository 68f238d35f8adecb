import { inspect } from 'node:util';
import { isDiskFull } from '../base/database/database';
import { OperatorError } from '../base/operator-error';

/** One plain sentence for what an operator can put right, and the whole stack for a fault of ours. */
export function explain(error: unknown) {
  if (error instanceof OperatorError) return error.message;
  if (isDiskFull(error)) return 'The disk is full. Free some space and try again.';

  const { code, syscall, path, message } = Object(error) as NodeJS.ErrnoException;
  if (code === 'EADDRINUSE')
    return 'That port is in use. Stop what is using it, or choose another with --port.';
  if (syscall === 'listen' || syscall === 'getaddrinfo') return `Check --host and --port: ${message}`;
  if (path) return `Cannot use ${path}: ${message}`;
  return inspect(error);
}
