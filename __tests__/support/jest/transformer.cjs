// Compiles with esbuild, and with Babel only the files that need it. Babel alone takes about 100 s
// per platform for the 1,800 modules that a screen test loads.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const { memoize } = require('es-toolkit/function');

// Flow types, a mock to hoist above the imports, or a native component for React Native's codegen.
const BABEL_SOURCE_PATTERN = /@flow|\bjest\s*\.(mock|unmock)\(|codegenNativeComponent</;
const LOADERS_BY_EXTENSION = { '.js': 'jsx', '.jsx': 'jsx', '.ts': 'ts', '.tsx': 'tsx' };

// A change to one of these files invalidates the whole cache.
const TOOLCHAIN_FILES = [
  __filename,
  '../../../babel.config.cjs',
  '@babel/core/package.json',
  'babel-jest/package.json',
  'babel-preset-expo/package.json',
  'esbuild/package.json',
];

function hashValues(values) {
  return createHash('sha1').update(values.join('\0')).digest('hex');
}

function compileWithEsbuild(sourceText, sourcePath, platform) {
  return require('esbuild').transformSync(sourceText, {
    sourcefile: path.basename(sourcePath),
    loader: LOADERS_BY_EXTENSION[path.extname(sourcePath)],
    format: 'cjs',
    jsx: 'automatic',
    sourcemap: 'external',
    sourcesContent: false,
    supported: { 'dynamic-import': false },
    define: platform ? { 'process.env.EXPO_OS': JSON.stringify(platform) } : {},
    tsconfigRaw: { compilerOptions: { alwaysStrict: true, useDefineForClassFields: false } },
  });
}

exports.createTransformer = (babelOptions) => {
  // The compilers load on first use, because a run with a warm cache needs neither.
  const getBabel = memoize(() => require('babel-jest').createTransformer(babelOptions));
  const toolchainHash = hashValues([
    JSON.stringify(babelOptions),
    ...TOOLCHAIN_FILES.map((filePath) => readFileSync(require.resolve(filePath), 'utf8')),
  ]);

  return {
    // Has no absolute path, so that checkouts share one cache.
    getCacheKey: (sourceText, sourcePath, { config, instrument }) =>
      hashValues([
        toolchainHash,
        path.relative(config.rootDir, sourcePath),
        sourceText,
        instrument,
      ]),

    process(sourceText, sourcePath, options) {
      const compileWithBabel = () =>
        getBabel().process(sourceText, sourcePath, { ...options, instrument: false });
      if (BABEL_SOURCE_PATTERN.test(sourceText)) return compileWithBabel();
      try {
        return compileWithEsbuild(sourceText, sourcePath, babelOptions.caller?.platform);
      } catch {
        // Some packages use Flow without its pragma. Babel reports a real syntax error again.
        return compileWithBabel();
      }
    },
  };
};
