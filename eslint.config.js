const { existsSync, readdirSync } = require('node:fs');
const path = require('node:path');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'context'];

/** Maps each directory of src/ to the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  components: ['screens'],
  hooks: ['screens'],
  context: ['screens'],
  services: UI_LAYERS,
  rendering: [...UI_LAYERS, 'services'],
  platform: [...UI_LAYERS, 'services', 'rendering'],
  domain: [
    ...UI_LAYERS,
    'services',
    'rendering',
    'platform',
    'theme',
    'translations',
  ],
};

const layerZones = Object.entries(FORBIDDEN_IMPORTS).map(
  ([layer, forbiddenLayers]) => ({
    target: `src/${layer}`,
    from: forbiddenLayers.map(forbiddenLayer => `src/${forbiddenLayer}`),
    message:
      'Imports point one way: screens -> components, hooks, context -> services -> rendering -> domain, platform.',
  }),
);

const screensDirectory = path.join(__dirname, 'src/screens');
const featureZones = (
  existsSync(screensDirectory) ? readdirSync(screensDirectory) : []
).map(feature => ({
  target: `src/screens/${feature}`,
  from: 'src/screens',
  except: [feature],
  message: 'Code that two features use belongs in src/components.',
}));

const developmentOnlyZone = {
  target: ['src', 'App.tsx', 'index.js'],
  from: ['dev', 'tools', 'e2e', 'src/testing'],
  message: 'The release app contains no development code.',
};

const NATIVE_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@sentry/*',
  'react-native-blob-util',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-permissions',
  'react-native-print',
  'react-native-share',
  'react-native-vision-camera',
  '**/platform/native/*',
];

const restrictedImportPaths = [
  {
    name: '@shopify/react-native-skia',
    importNames: [
      'useImage',
      'loadData',
      'drawAsImage',
      'drawAsImageFromPicture',
      'matchFont',
    ],
    message:
      'Load images through the image cache, render with renderOffscreen, and draw text with ParagraphBuilder.',
  },
  {
    name: 'react-native',
    importNames: ['Alert'],
    message: 'Use the design system dialogs.',
  },
  {
    name: 'react-native',
    importNames: ['StatusBar'],
    message:
      'Use ScreenStatusBar: StatusBar has no effect under a native stack on iOS.',
  },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message:
      'Import lucide-react-native/icons/<name>; the root import bundles every icon.',
  },
];

// Words that SkSL accepts as names and that Skia copies unchanged into Metal source.
const METAL_KEYWORDS =
  'and|auto|catch|char|constant|constexpr|delete|device|explicit|friend|kernel|mutable|new|not|operator|or|private|protected|register|signed|thread|threadgroup|throw|try|typename|virtual|xor';
const WEB_STYLE_NAMES =
  'backdropFilter|clipPath|cursor|float|gridArea|gridColumn|gridRow|gridTemplate.*|overflow[XY]|overflowWrap|overscrollBehavior.*|scrollSnap.*|textOverflow|touchAction|visibility|whiteSpace|willChange|wordBreak';
const STYLE_PROPERTY =
  ":matches(CallExpression[callee.object.name='StyleSheet'] > ObjectExpression > Property, JSXAttribute[name.name=/[sS]tyle$/]) Property";

const restrictedSyntax = [
  {
    selector: `TemplateElement[value.raw=/\\b(bool|int|half|float)[2-4x]* (${METAL_KEYWORDS})\\b/]`,
    message:
      'This SkSL name is a Metal keyword: the shader compiles for WebGL and fails on iOS.',
  },
  {
    selector: `${STYLE_PROPERTY}:matches([key.name=/^(${WEB_STYLE_NAMES})$/], [value.value=/^(fixed|sticky|grid|block|inline.*|calc.*|[0-9.]+(px|r?em|v[hw]))$/])`,
    message: 'This style works only in a browser.',
  },
  {
    selector:
      "ObjectExpression > :matches(Property[key.name='aspectRatio'] ~ Property[key.name=/^max(Width|Height)$/], Property[key.name=/^max(Width|Height)$/] ~ Property[key.name='aspectRatio'])",
    message:
      'Yoga applies aspectRatio before maxWidth and maxHeight. Put the limit on a parent view.',
  },
  {
    selector:
      "JSXElement[openingElement.name.name='GestureDetector'] > JSXElement[openingElement.name.object.name='Animated'] :matches(JSXExpressionContainer > Identifier[name='children'], JSXOpeningElement[name.name=/Touchable|Button/])",
    message:
      'Put GestureDetector inside the animated view: on Android, a control that a transform moves out of the detector receives no touches.',
  },
  {
    selector:
      "JSXOpeningElement[name.name='Canvas']:not(:has(JSXAttribute[name.name='colorSpace'][value.value='srgb']))",
    message:
      'Set colorSpace="srgb": the default, P3, converts template data as colors on iOS.',
  },
  {
    selector:
      "MemberExpression[object.property.name='Data'][property.name='fromURI']",
    message:
      'Use Skia.Data.fromBytes: on Android, fromURI never settles for a missing file.',
  },
  {
    selector:
      "CallExpression[callee.property.name='fromBytes'] CallExpression[callee.property.name='subarray']",
    message:
      "Use slice: on a device, Skia.Data.fromBytes copies the view's whole buffer.",
  },
  {
    selector:
      "CallExpression[callee.property.name='saveLayer'][arguments.length>1]:not([arguments.1.raw='null'])",
    message:
      'Clip before saveLayer instead: on a device, a plain bounds object is read after it is freed.',
  },
  {
    selector:
      "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/]",
    message:
      'Hermes implements only Intl.Collator, Intl.DateTimeFormat and Intl.NumberFormat.',
  },
  {
    selector:
      'CallExpression[callee.property.name=/^(formatToParts|formatRange|formatRangeToParts)$/]',
    message: 'Hermes lacks this Intl method on at least one platform.',
  },
  {
    selector:
      "NewExpression[callee.object.name='Intl'] Property[key.name=/^(notation|compactDisplay|signDisplay)$/]",
    message: 'Hermes ignores this Intl option on iOS.',
  },
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: 'Preview behavior belongs in the stand-ins under dev/.',
  },
];

const offscreenSurfaceRestriction = {
  selector:
    "MemberExpression[object.property.name='Surface'][property.name='MakeOffscreen']",
  message:
    'Use renderOffscreen: it reuses one surface and returns an image that is valid on every thread.',
};

const WEB_AND_NODE_GLOBALS = [
  'Buffer',
  'createImageBitmap',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'OffscreenCanvas',
  'sessionStorage',
  'structuredClone',
  'window',
];

module.exports = [
  { ignores: ['android', 'ios', 'build', 'server', 'src/domain/generated'] },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    settings: {
      'import/resolver': {
        node: { extensions: ['.ts', '.tsx', '.js', '.json'] },
      },
    },
    rules: {
      'import/no-duplicates': 'error',
      // Image algorithms and hashes operate on bits.
      'no-bitwise': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['App.tsx', 'index.js', 'src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', 'src/testing/**'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [...layerZones, ...featureZones, developmentOnlyZone],
        },
      ],
      'no-console': 'error',
      'no-restricted-globals': ['error', ...WEB_AND_NODE_GLOBALS],
      'no-restricted-syntax': [
        'error',
        ...restrictedSyntax,
        offscreenSurfaceRestriction,
      ],
    },
  },
  {
    files: ['src/rendering/**/renderOffscreen.ts'],
    rules: { 'no-restricted-syntax': ['error', ...restrictedSyntax] },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', 'src/testing/**', 'src/platform/native/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: restrictedImportPaths,
          patterns: [
            { group: NATIVE_LIBRARIES, message: 'Use PlatformServices.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-*', '@shopify/*', 'axios'],
              message: 'The domain imports no React, Skia or I/O.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/__tests__/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message:
            'Await fc.assert: it returns a promise, so the test cannot fail otherwise.',
        },
      ],
    },
  },
  {
    files: ['e2e/**'],
    // Playwright names the callback of a fixture `use`, which is not a React hook.
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
];
