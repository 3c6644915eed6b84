// Jest loads every module again for each test file. These packages, about 700 modules, load once
// per worker instead, outside the sandbox. There `Date`, `Array` and `String` are other objects, so
// list only a package that never compares its arguments with those.

const WORKER_PACKAGES = [
  '@grpc/grpc-js',
  '@opentelemetry/api',
  'css-tree',
  'google-auth-library',
  'google-gax',
  'google-gax/build/src/fallback',
  'jsonwebtoken',
  'jwks-rsa',
  'node-forge',
  'pinyin-pro',
  'qrcode',
];

// Jest replaces `createRequire` in an imported `node:module`.
const requireInWorker = process.getBuiltinModule('node:module').createRequire(`${process.cwd()}/`);

for (const packageName of WORKER_PACKAGES) {
  jest.doMock(packageName, () => requireInWorker(packageName));
}
