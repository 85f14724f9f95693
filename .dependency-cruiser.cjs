const { readFileSync } = require('node:fs');

const TESTS = '\\.test\\.tsx?$';

/** The server's feature folders, in the order that `createFeatures` lists them. */
function serverFeatures() {
  const source = readFileSync(`${__dirname}/server/src/features.ts`, 'utf8');
  const folders = new Map(
    [...source.matchAll(/\{ (\w+) \} from '\.\/(?!platform)(\w+)\/feature'/g)].map(([, name, folder]) => [
      name,
      folder,
    ]),
  );
  return source
    .split('createFeatures')[1]
    .match(/\w+/g)
    .flatMap((name) => folders.get(name) ?? []);
}

const forbid = (name, from, to, except = []) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: [TESTS, ...except] },
  to: { path: to },
});

const layers = ['platform', ...serverFeatures()];
const PHONE_ONLY =
  'node_modules/(expo-(?!status-bar)|react-native-(maps|nfc-manager)|@react-native-(async-storage|community)/)';

module.exports = {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    forbid('core-stands-alone', '^core/', '^(server|app|web|dev|test|bench)/'),
    {
      name: 'core-does-no-io',
      severity: 'error',
      from: { path: '^core/', pathNot: TESTS },
      to: { dependencyTypes: ['core'] },
    },
    forbid('server-imports-only-core', '^server/', '^(app|web|dev|test|bench)/'),
    forbid('app-imports-only-core', '^app/', '^(server|web|dev|test|bench)/'),
    forbid('web-imports-only-app-and-core', '^web/', '^(server|dev|test|bench)/'),
    forbid('only-entry-points-import-adapters', '^app/(App|src/)', '^app/src/infrastructure/', [
      '^app/src/infrastructure/',
    ]),
    forbid('screens-import-nothing-phone-only', '^app/(App|src/)', PHONE_ONLY, ['^app/src/infrastructure/']),
    ...layers
      .slice(0, -1)
      .map((layer, index) =>
        forbid(
          `${layer}-imports-downward`,
          `^server/src/${layer}/`,
          `^server/src/(${layers.slice(index + 1).join('|')})/`,
        ),
      ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(server|app|web|dev/\\w+)/(dist|\\.expo)' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
