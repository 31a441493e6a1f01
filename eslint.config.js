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
    'consumers',
    'register',
    'quotes',
    'fleet',
    'complaints',
    'reports',
    'requests',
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
  imports('src/views/**', folders('server'), schemaValues, oneLanguage),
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
