#!/usr/bin/env node
import { version } from '../../../package.json';
import { readConfig } from '../base/config';
import { OperatorError } from '../base/operator-error';
import { readArguments } from './arguments';
import { explain } from './explain';
import { USAGE } from './usage';

function report(discrepancies: string[]) {
  if (discrepancies.length > 0) {
    throw new OperatorError([...discrepancies, `Discrepancies found: ${discrepancies.length}.`].join('\n'));
  }
  console.log('Stock and books add up.');
}

async function run(request: ReturnType<typeof readArguments>) {
  if (request.command === 'help' || request.command === 'version') {
    console.log(request.command === 'help' ? USAGE : version);
    return;
  }
  const config = readConfig(
    { mode: request.command === 'demo' ? 'demo' : 'serve', ...request.flags },
    process.env,
  );
  switch (request.command) {
    case 'demo':
    case 'serve':
      return (await import('./run-server')).runServer(config);
    case 'audit':
      return (await import('../audit')).audit(config).then(report);
    case 'backup':
    case 'restore':
      return (await import('./backups'))[request.command](config, request.folder);
  }
}

try {
  await run(readArguments(process.argv.slice(2)));
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}
