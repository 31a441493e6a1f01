import { posix } from 'node:path';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const folders = (...names) => ({
  regex: `^\\.{1,2}/(.*/)?(${names.join('|')})(/|$)`,
  message: 'This folder may not import that one: see docs/architecture.md.',
});
const schemaValues = {
  regex: '(^zod$|/domain/schemas/)',
  allowTypeImports: true,
  message: 'The app imports only types from the schemas, which keeps zod out of its bundle.',
};
const oneLanguage = {
  regex: '/strings/en(/|$)',
  message: 'Take the strings from useStrings(), or as a parameter, so that they follow the language.',
};
const onlyPackages = (allowed, message) => ({ regex: `^(?!\\.|(${allowed})$)`, message });

const imports = (files, ...patterns) => ({
  files: [files],
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

/** Each of the server's folders may import only those before it: plumbing, then features, then what joins them. */
const serverOrder = [
  ...['words', 'db', 'providers', 'sheets', 'http', 'core'],
  ...[
    'outbox',
    'auth',
    'line',
    'consumers',
    'register',
    'quotes',
    'fleet',
    'cash',
    'tracking',
    'trips',
    'complaints',
    'reports',
    'requests',
    'waitlist',
    'keys',
    'metrics',
    'changes',
    'city',
    'cityFile',
  ],
  'app',
];
const later = (prefix, names) => ({
  regex: `^${prefix}(${[...names.map((name) => `${name}/`), 'main$'].join('|')})`,
  message: "The server's folders run one way: see docs/architecture.md.",
});

const inside = (parent, names) => names.map((name) => `${parent}/${name}`);
const sharedViews = [
  'navigation',
  ...inside('shared', ['page', 'forms', 'account', 'address', 'requests', 'complaints']),
];
const staffViews = [
  ...sharedViews,
  ...inside('staff', ['lists', 'forms', 'imports', 'tracking', 'fleet', 'callers', 'requests', 'reports', 'cash']),
  'staff',
];
/** One order for each kind of user. A folder of src/views may import only those before it in its order. */
const viewOrders = [
  [...sharedViews, 'auth', ...inside('resident', ['requests', 'complaints', 'profile']), 'resident'],
  [...sharedViews, 'driver'],
  [...staffViews, 'desk'],
  [...staffViews, 'agent'],
  [
    ...staffViews,
    ...inside('admin', ['shared', 'hydrants', 'zones', 'tariffs', 'people', 'operations', 'city']),
    'admin',
  ],
];

/** It lists what is allowed, so a new folder can import no other, and none can import it, until it has its place above. */
function viewImports(files, folder = '', allowed = []) {
  const paths = ['.', ...allowed.map((other) => posix.relative(folder, other).replace(/^(?!\.)/, './'))];
  const inViews = `(${paths.join('|').replaceAll('.', '\\.')})/[^/]+$`;
  const outsideViews = '(\\.\\./)+(components|store|utils|domain|server)/';
  const oneWay = {
    regex: `^(?!${inViews}|${outsideViews})\\.`,
    message: "The views' folders run one way: see viewOrders in eslint.config.js.",
  };
  return imports(files, folders('server'), schemaValues, oneLanguage, oneWay);
}

const oneDeclarationALine = {
  selector:
    'VariableDeclarator[id.type="ArrayPattern"]:matches([init.type="ArrayExpression"], [init.expression.type="ArrayExpression"])',
  message: 'Write one declaration a line.',
};

const outsideText = ':matches(JSXFragment, JSXElement[openingElement.name.name!=/^(Text|Heading|NativeText)$/])';
const stringValue = ':matches(Literal[value=type(string)], TemplateLiteral)';
const rawText = {
  selector: [
    // JSX drops white space only where it holds a line break.
    `${outsideText} > JSXText[value=/\\S|^ +$/]`,
    `${outsideText} > JSXExpressionContainer > ${stringValue}`,
    `${outsideText} > JSXExpressionContainer > LogicalExpression > ${stringValue}.right`,
    `${outsideText} > JSXExpressionContainer > ConditionalExpression > ${stringValue}`,
  ].join(', '),
  message: 'A phone cannot draw text outside <Text>, not even a space.',
};

export default defineConfig(
  { ignores: ['dist', 'android', 'ios', 'build'] },
  js.configs.recommended,
  tseslint.configs.strict,
  { files: ['src/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['**/*.cjs'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['src/**'], rules: { 'no-restricted-syntax': ['error', oneDeclarationALine, rawText] } },
  {
    files: ['server/**', 'domain/**'],
    // Released migrations are never edited.
    ignores: ['server/db/migrations/00[1-7]-*'],
    rules: { 'no-restricted-syntax': ['error', oneDeclarationALine] },
  },
  viewImports('src/views/**'),
  viewImports('src/views/*', '', viewOrders.flat()),
  viewOrders.map((order) =>
    order.map((folder, index) => viewImports(`src/views/${folder}/*`, folder, order.slice(0, index))),
  ),
  imports('src/components/**', folders('views', 'store', 'server'), schemaValues, oneLanguage),
  imports('src/components/language/useStrings.ts', folders('views', 'store', 'server'), schemaValues),
  imports('src/store/**', folders('views', 'components', 'server'), schemaValues, oneLanguage),
  imports('src/store/language/language.ts', folders('views', 'components', 'server'), schemaValues),
  imports(
    'src/utils/**',
    folders('views', 'components', 'store', 'server'),
    schemaValues,
    oneLanguage,
    onlyPackages('', 'src/utils is pure and imports only domain/.'),
  ),
  imports('domain/**', folders('src', 'server'), onlyPackages('zod', 'domain/ imports only zod.')),
  imports('server/*.ts', folders('src'), later('\\./', serverOrder.slice(1))),
  imports('server/main.ts', folders('src')),
  serverOrder.map((name, index) =>
    imports(`server/${name}/**`, folders('src'), later('(\\.\\./)+', serverOrder.slice(index + 1))),
  ),
);
