const SRC = '^apps/mobile/src';
const TEST_FILES = ['\\.test\\.tsx?$', '(^|/)test/'];
const REACT_LIBRARIES = 'node_modules/(react|expo|@expo|@react)';
const DEVICE_LIBRARIES =
  'node_modules/(expo/|expo-(?!font|status-bar)|burnt|@react-native-community/netinfo|react-native-health-connect|react-native-android-widget)';

function forbidImports(name, from, to) {
  return {
    name,
    severity: 'error',
    from: { ...from, pathNot: [...TEST_FILES, ...(from.pathNot ?? [])] },
    to,
  };
}

export default {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    { name: 'no-unresolved-imports', severity: 'error', from: {}, to: { couldNotResolve: true } },
    forbidImports(
      'production-excludes-dev',
      { path: '^(apps|packages)/' },
      { path: ['^(dev|bench|test)/', '^(apps|packages)/[^/]+/test/'] },
    ),
    forbidImports(
      'packages-exclude-node',
      { path: ['^packages/', SRC] },
      { dependencyTypes: ['core'] },
    ),
    forbidImports(
      'packages-exclude-react',
      { path: '^packages/' },
      { path: ['^apps/', REACT_LIBRARIES] },
    ),
    forbidImports(
      'packages-import-only-domain',
      { path: '^packages/([^/]+)/' },
      { path: '^packages/', pathNot: '^packages/(domain|$1)/' },
    ),
    forbidImports(
      'server-imports-only-protocol',
      { path: '^apps/server/' },
      {
        path: '^(apps|packages)/',
        pathNot: '^(apps/server|packages/domain|packages/sync/src/protocol)/',
      },
    ),
    forbidImports(
      'ui-excludes-app-logic',
      { path: `${SRC}/ui/` },
      {
        path: '^(apps|packages)/',
        pathNot: [
          '/node_modules/',
          `${SRC}/ui/`,
          '^packages/domain/src/(arrays|dates|money|numbers|text|trackers|units|validation)/',
        ],
      },
    ),
    forbidImports(
      'services-exclude-app',
      { path: `${SRC}/(services|session|platform)/` },
      { path: SRC, pathNot: `${SRC}/(services|$1)/` },
    ),
    forbidImports(
      'background-code-excludes-react',
      { path: `${SRC}/(session|tasks)/` },
      { path: [REACT_LIBRARIES, '\\.tsx$', `${SRC}/(ui|services|features/[^/]+)/index\\.ts$`] },
    ),
    forbidImports(
      'only-platform-imports-device-libraries',
      { path: SRC, pathNot: [`${SRC}/platform/`] },
      { path: DEVICE_LIBRARIES },
    ),
    forbidImports(
      'only-entry-points-import-platform',
      { path: SRC, pathNot: [`${SRC}/platform/`] },
      { path: `${SRC}/platform/` },
    ),
    forbidImports(
      'features-exclude-shell',
      { path: `${SRC}/features/` },
      { path: `${SRC}/(shell|session|tasks)/` },
    ),
    forbidImports(
      'features-are-independent',
      { path: `${SRC}/features/([^/]+)/`, pathNot: [`${SRC}/features/(home|insights|settings)/`] },
      { path: `${SRC}/features/`, pathNot: `${SRC}/features/$1/` },
    ),
    forbidImports(
      'features-import-only-index-files',
      { path: `${SRC}/features/([^/]+)/` },
      {
        path: `${SRC}/features/`,
        pathNot: [`${SRC}/features/$1/`, `${SRC}/features/[^/]+/index\\.ts$`],
      },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps/mobile|dev/preview)/(dist|android|ios)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
