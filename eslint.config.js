import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/test/**', 'e2e/**', 'bench/**'];
const TOOL_CONFIGS = ['*.config.ts'];

const NO_DEV_CODE = {
  regex: '(^|/)(dev|test)/',
  message: 'Production code imports nothing from dev/ or test/.',
};
const NO_PLATFORM = {
  regex: '^(react|expo|node:)',
  message: 'This runs on phones, in browsers and in Node alike.',
};
const ONE_ICON_AT_A_TIME = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import from lucide-react-native/icons/: the index brings every icon.',
};

/** Imports run one way: mobile → client → domain ← server. */
function boundary(files, forbiddenParts, patterns = []) {
  const parts = forbiddenParts.join('|');
  const oneWay = {
    regex: `^@focus/(${parts})|\\.\\./(.*/)?(domain|client|server|mobile)/src/`,
    message: 'Imports run one way, by package name.',
  };
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [oneWay, NO_DEV_CODE, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'apps/mobile/{,dev/}{android,ios}']),
  expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        { groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']] },
      ],
      'import/no-named-as-default': 'off',
      'no-empty': 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-nested-ternary': 'error',
    },
  },
  // A record's schema and its type share a name, which TypeScript allows.
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-redeclare': 'off' } },
  // Only the app's bundler inlines settings, which is what this rule protects.
  { ignores: ['apps/mobile/**'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: [...TESTS, ...TOOL_CONFIGS],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },

  boundary(['packages/domain/src/**'], ['client', 'server', 'mobile'], [NO_PLATFORM]),
  boundary(['packages/client/src/**'], ['server', 'mobile'], [NO_PLATFORM]),
  boundary(['apps/server/src/**'], ['client', 'mobile']),
  boundary(['apps/mobile/src/**', 'apps/mobile/index.ts'], ['server'], [ONE_ICON_AT_A_TIME]),

  {
    files: ['apps/mobile/src/**'],
    ignores: ['apps/mobile/src/ui/tokens.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from ui/tokens.',
        },
      ],
    },
  },
);
