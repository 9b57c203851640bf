import { configs, plugins } from 'eslint-config-airbnb-extended';
import jsdoc from 'eslint-plugin-jsdoc';
import globals from 'globals';

// Each layer may import only from those after it.
const LAYERS = ['navigation', 'screens', 'components', 'redux', 'services', 'api', 'models', 'plots'];
const oneWayZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
}));

const RUN_BY_NODE = ['cli/**', 'server/**', 'scripts/**', 'bench/**', 'e2e/**', 'tests/**', '*.config.{js,cjs}', 'web/plugins/**'];

export default [
  { ignores: ['dist/', 'build/', 'coverage/', 'android/', 'ios/'] },
  plugins.stylistic,
  plugins.importX,
  ...configs.base.recommended,
  plugins.react,
  plugins.reactHooks,
  plugins.reactA11y,
  ...configs.react.recommended,
  jsdoc.configs['flat/recommended-error'],
  {
    languageOptions: {
      ecmaVersion: 'latest',
      parserOptions: { ecmaVersion: 'latest', ecmaFeatures: { jsx: true } },
      globals: { ...globals['shared-node-browser'], __DEV__: 'readonly' },
    },
    rules: {
      'no-undef': 'error',
      'no-console': 'error',
      'no-restricted-imports': ['error', {
        name: 'react-native',
        importNames: ['Pressable', 'TouchableOpacity'],
        message: 'Use components/controls/Touchable, which takes a double tap as one.',
      }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: oneWayZones }],
      // Node needs the extension; a module with a .web.js twin must go without.
      'import-x/extensions': 'off',
      'import-x/no-unresolved': ['error', { ignore: ['/build/mapPage$'] }],
      'import-x/prefer-default-export': 'off',
      // The app's libraries are bundled, so they are development dependencies of the command.
      'import-x/no-extraneous-dependencies': ['error', { devDependencies: true }],
      // Long work is written as loops and generators that give way to the screen.
      'no-restricted-syntax': ['error', 'ForInStatement', 'LabeledStatement', 'WithStatement'],
      'no-await-in-loop': 'off',
      'no-continue': 'off',
      // Styles stand at the foot of a component's file.
      'no-use-before-define': ['error', { variables: false }],
      'no-param-reassign': ['error', { props: true, ignorePropertyModificationsFor: ['state'] }],
      '@stylistic/max-len': ['error', {
        code: 110, ignoreStrings: true, ignoreTemplateLiterals: true, ignoreRegExpLiterals: true,
      }],
      'react/function-component-definition': ['error', {
        namedComponents: 'arrow-function', unnamedComponents: 'arrow-function',
      }],
      'react/jsx-filename-extension': ['error', { extensions: ['.js'] }],
      'react/jsx-props-no-spreading': 'off',
      'react/react-in-jsx-scope': 'off',
      // React 19 ignores propTypes and defaultProps.
      'react/prop-types': 'off',
      'react/require-default-props': 'off',
      // JSDoc is for readers: checked where it is written, never demanded.
      'jsdoc/require-jsdoc': 'off',
      'jsdoc/require-param': 'off',
      'jsdoc/require-param-description': 'off',
      'jsdoc/require-returns': 'off',
      'jsdoc/require-returns-description': 'off',
      'jsdoc/require-yields': 'off',
      'jsdoc/no-undefined-types': 'off',
    },
  },
  {
    files: ['cli/**', 'server/**', 'src/plots/**', 'src/models/**'],
    rules: {
      'import-x/extensions': ['error', 'ignorePackages'],
      'import-x/no-extraneous-dependencies': ['error', { devDependencies: false }],
    },
  },
  { files: RUN_BY_NODE, languageOptions: { globals: globals.node } },
  { files: ['cli/**', 'scripts/**', 'bench/**'], rules: { 'no-console': 'off' } },
  { files: ['**/*.web.js', 'web/**', 'src/components/map/page/**', 'e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
];
