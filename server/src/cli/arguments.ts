import { parseArgs } from 'node:util';
import { OperatorError } from '../base/operator-error';

const options = {
  data: { type: 'string' },
  port: { type: 'string' },
  host: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean' },
} as const;

const mistake = (message: string) => new OperatorError(`${message}\nRun agri-market --help for the usage.`);

function parse(args: string[]) {
  try {
    return parseArgs({ args, options, allowPositionals: true });
  } catch (error) {
    // Its later sentences explain positional arguments, which is seldom what went wrong.
    throw mistake((error as Error).message.replace(/\. .*/s, '.'));
  }
}

function readPort(text: string | undefined) {
  if (text === undefined) return undefined;
  if (!/^\d+$/.test(text) || Number(text) > 65_535) throw mistake('--port takes a number from 0 to 65535.');
  return Number(text);
}

export function readArguments(args: string[]) {
  const { values, positionals } = parse(args);
  const [command = 'help', ...operands] = positionals;
  const { data, host } = values;
  if (values.version) return { command: 'version' } as const;
  if (values.help || command === 'help') return { command: 'help' } as const;
  if (data === '' || host === '') throw mistake('--data and --host cannot be empty.');

  switch (command) {
    case 'demo':
    case 'serve':
    case 'audit':
      if (operands.length > 0) throw mistake(`${command} does not take "${operands.join(' ')}".`);
      return { command, flags: { data, host, port: readPort(values.port) } } as const;
    case 'backup':
    case 'restore': {
      const [folder, ...extra] = operands;
      if (!folder || extra.length > 0) throw mistake(`${command} takes one folder: the backup's.`);
      return { command, flags: { data }, folder } as const;
    }
    default:
      throw mistake(`There is no command "${command}".`);
  }
}
