// Jest loads every module again for each test file. These packages have hundreds, and load once per
// worker instead, outside the sandbox. `Date` and `String` are other objects there, which rules out
// a package that compares its input with them, such as the Firestore SDKs and protobufjs.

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
