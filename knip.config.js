module.exports = {
  ignoreExportsUsedInFile: { type: true, interface: true },
  // A prerequisite on PATH.
  ignoreBinaries: ['firebase'],
  // The generators' dependencies are in scripts/tables/package.json.
  ignoreIssues: { 'scripts/tables/**': ['unlisted', 'unresolved'] },
  workspaces: {
    '.': {
      entry: [
        'bench/measure.ts',
        'bench/suites/*.ts',
        'dev/{browser,phone}.tsx',
        'dev/metro.config.js',
        'dev/screenshots/scenes/*.ts',
        'scripts/tables/generate*.ts',
      ],
      ignoreDependencies: [
        // Referenced by Babel, by Metro or by a file path.
        '@env',
        '@babel/runtime',
        'hermes-engine-cli',
        'react-native-web',
        // Tests and seeds must share these module instances with the functions workspace.
        '@peculiar/x509',
        'firebase-admin',
        'firebase-functions',
        'sharp',
      ],
    },
    // The model files are read by path.
    functions: { ignoreDependencies: ['@mediapipe/face_mesh'] },
  },
};
