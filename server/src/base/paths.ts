import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// The package finds itself by name, which holds both for the source and for the bundle in dist/.
const packageRoot = dirname(createRequire(import.meta.url).resolve('agri-market/package.json'));

/** The path of a file that ships with the package, such as `server/migrations` or `dist/web`. */
export const packagePath = (...segments: string[]) => join(packageRoot, ...segments);
