/** A directory of src/ may import from its own layer and from the layers listed after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['theme'],
  ['overlay', 'speech', 'export'],
  ['services'],
  ['platform'],
  ['utils', 'constants', 'types', 'specs'],
];

const DEVELOPMENT_CODE = {
  regex: '^(\\./|(\\.\\./)+)(dev|test|e2e|benchmarks)/',
  message: 'The release bundle must not contain development code.',
};

const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message:
    'Import lucide-react-native/icons/NAME; the barrel adds 1.9 MB to the bundle.',
};

const DEVICE_ACCESS = [
  {
    regex:
      '^(react-native-(nitro-sqlite|tts|blob-util|print)|@react-native-clipboard/clipboard)$|/specs/',
    message: 'Only src/platform/ may import a device library or native spec.',
  },
  {
    regex: '^react-native$',
    importNames: [
      'Alert',
      'AppState',
      'Linking',
      'PermissionsAndroid',
      'Platform',
    ],
    message: 'Use an adapter interface from src/types/, or a ui/ primitive.',
  },
  {
    regex: '/platform/',
    message: 'Only index.js may import src/platform/.',
  },
];

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_CODE, ICON_BARREL, ...patterns] },
      ],
    },
  };
}

function restrictDirectory(directory, layerIndex) {
  const upwardImports = LAYERS.slice(0, layerIndex)
    .flat()
    .map(upperDirectory => ({
      regex: `^(\\.\\./)+${upperDirectory}(/|$)`,
      message: `src/${directory}/ must not import src/${upperDirectory}/.`,
    }));
  const deviceAccess = directory === 'platform' ? [] : DEVICE_ACCESS;
  return restrictImports(
    [`src/${directory}/**/*.{ts,tsx}`],
    [...upwardImports, ...deviceAccess],
  );
}

module.exports = [
  restrictImports(['App.tsx', 'src/*.ts'], DEVICE_ACCESS),
  ...LAYERS.flatMap((directories, layerIndex) =>
    directories.map(directory => restrictDirectory(directory, layerIndex)),
  ),
];
