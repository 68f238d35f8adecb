/** A feature imports only from the floors below its own. */
const floors = [
  ['catalogue', 'settings', 'uploads', 'ledger', 'notifications'],
  ['accounts', 'transfers'],
  ['lots', 'credit', 'documents'],
  ['trade', 'receivables'],
  ['delivery'],
  ['underwriting', 'insurance', 'support', 'market'],
  ['home', 'suspension', 'search', 'privacy', 'reports'],
];

const features = (names) => `^server/src/features/(${names.join('|')})/`;
const anyFeature = '^server/src/features/';
const rule = (name, from, to) => ({ name, severity: 'error', from, to });

export default {
  forbidden: [
    rule('every-import-resolves', {}, { couldNotResolve: true }),
    rule('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    ...floors.map((names, floor) =>
      rule(
        `floor-${floor}-imports-only-lower-floors`,
        { path: features(names) },
        { path: anyFeature, pathNot: features(['$1', ...floors.slice(0, floor).flat()]) },
      ),
    ),
    rule('every-feature-has-a-floor', {}, { path: `${anyFeature}[^/]+/`, pathNot: features(floors.flat()) }),
    rule(
      'base-imports-no-feature',
      { path: '^server/src/base/' },
      { path: '^server/src/(features|demo|cli)/' },
    ),
    rule('features-import-no-demo', { path: `${anyFeature}[^/]+/` }, { path: '^server/src/(demo|cli)/' }),
    rule(
      'core-is-pure',
      { path: '^core/' },
      { pathNot: '^core/|node_modules/(zod|date-fns|@date-fns|i18next)/' },
    ),
    rule(
      'only-the-contract-imports-zod',
      { path: '^(core|app)/', pathNot: '^core/src/contract/' },
      { path: 'node_modules/zod/', dependencyTypesNot: ['type-only'] },
    ),
    // zod would add half a megabyte to the app.
    rule(
      'contract-types-only',
      { path: '^(app|core/src/(rules|locales))/' },
      { path: '^core/src/contract/', pathNot: '/(path|endpoint)\\.ts$', dependencyTypesNot: ['type-only'] },
    ),
    rule(
      'app-and-server-meet-only-in-the-core',
      { path: '^(app|server)/' },
      { path: '^(app|server)/', pathNot: '^$1/' },
    ),
  ],
  options: {
    exclude: '\\.(test|soak)\\.tsx?$|^(server|app)/src/testing/',
    doNotFollow: 'node_modules',
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
    skipAnalysisNotInRules: true,
  },
};
