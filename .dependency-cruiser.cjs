const server = 'apps/server/src';
const app = 'apps/portal/src';

/** A layer may not import the layers that stand before it in the list. */
const layered = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    name: `${layer.replaceAll('|', '-')}-imports-downwards`,
    from: { path: `^${root}/(${layer})/` },
    to: { path: `^${root}/(${layers.slice(0, index + 1).join('|')})/` },
  }));

/** Each module may use only those after it, so no circle of folders can form. */
const modules = [
  'operations',
  ...['home', 'dashboard', 'reports', 'exports', 'search', 'history', 'documents'],
  ...['worklist', 'feed', 'outages', 'imports', 'statements', 'counter', 'transfers', 'cards'],
  ...['payment-detail', 'proofs', 'deposits'],
  ...['enrolment', 'credits', 'service', 'payments', 'invoices', 'ledger'],
  ...['staff', 'auth', 'customers', 'plans', 'branches'],
  ...['pages', 'notifications', 'installation', 'audit'],
];

const deviceLibraries = [
  '@notifee',
  '@react-native-clipboard',
  '@react-native-community',
  '@react-native-documents',
  '@react-native-vector-icons',
  'expo|expo-[a-z-]+',
  'pdfjs-dist',
  'react-native-(vision-camera|image-picker|image-viewing|share|webview|localize|nitro-[a-z]+)',
];

const rules = [
  {
    name: 'no-cycles',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
  { name: 'app-not-server', from: { path: `^${app}` }, to: { path: '^apps/server' } },
  { name: 'server-not-app', from: { path: `^${server}` }, to: { path: '^apps/portal' } },
  { name: 'contract-stands-alone', from: { path: '^packages/contract' }, to: { path: '^apps' } },
  ...layered(server, ['commands', 'http', 'jobs', 'modules', 'adapters', 'db']),
  ...layered(`${server}/modules`, modules),
  {
    name: 'every-module-has-a-layer',
    from: { path: `^${server}/modules/(?!(${modules.join('|')})/)[^/]+/` },
    to: {},
  },
  {
    name: 'shared-parts-use-no-module',
    from: { path: `^${server}/(modules/[^/]+$|spreadsheets/|i18n/|runtime/)` },
    to: { path: `^${server}/modules/[^/]+/` },
  },
  {
    name: 'billing-is-pure',
    from: { path: `^${server}/billing/` },
    to: {
      pathNot: `^${server}/billing/|^packages/contract/|node_modules/(@types/)?(luxon|currency-codes)/`,
    },
  },
  ...layered(app, ['navigation', 'screens', 'hooks', 'store', 'services']),
  {
    name: 'components-take-props',
    from: { path: `^${app}/components/` },
    to: {
      path: `^${app}/(navigation|screens|hooks|store|services)/`,
      dependencyTypesNot: ['type-only'],
    },
  },
  {
    name: 'only-platform-imports-device-libraries',
    from: { path: `^${app}/`, pathNot: `^${app}/platform/` },
    to: { path: `node_modules/(${deviceLibraries.join('|')})/` },
  },
];

module.exports = {
  forbidden: rules.map(rule => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      extensions: ['.ts', '.tsx', '.js', '.json', '.d.ts'],
    },
  },
};
