// Addresses and secrets of the local backend. None of them has any value outside this machine.

export const LOOPBACK_HOST = '127.0.0.1';
export const FIREBASE_PROJECT_ID = 'demo-footfall';
export const FUNCTIONS_REGION = 'asia-east2';

export const DEV_BASE_PORT = 8700;
export const TEST_BASE_PORT = 8720;
export const BENCH_BASE_PORT = 8780;
export const SOAK_BASE_PORT = 8800;

export const SECRETS = {
  PHONE_CODE_SECRET: 'development-phone-code-hash-key-0001',
  SMS_GATEWAY_SECRET: 'whsec_ZGV2ZWxvcG1lbnQtc21zLWdhdGV3YXktc2VjcmV0',
  ERP_INBOUND_SECRET: 'whsec_ZGV2ZWxvcG1lbnQtZXJwLWluYm91bmQtc2VjcmV0',
  ERP_OUTBOUND_SECRET: 'whsec_ZGV2ZWxvcG1lbnQtZXJwLW91dGJvdW5kLXNlY3JldA==',
};

const PORT_NAMES = [
  'preview',
  'auth',
  'firestore',
  'functions',
  'smsGateway',
  'erp',
  'firestoreWebSocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'firestoreUpstream',
];

/** Returns the port of each local service, numbered consecutively from `basePort`. */
export function getPorts(basePort) {
  return Object.fromEntries(PORT_NAMES.map((name, index) => [name, basePort + index]));
}

export function getLoopbackUrl(port) {
  return `http://${LOOPBACK_HOST}:${port}`;
}

export function getFunctionUrl(ports, functionName) {
  return `${getLoopbackUrl(ports.functions)}/${FIREBASE_PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}

/** Returns the app's backend configuration for the emulators on `ports`. */
export function getEmulatorBackendConfig(ports) {
  return {
    apiKey: 'demo-api-key',
    projectId: FIREBASE_PROJECT_ID,
    functionsRegion: FUNCTIONS_REGION,
    emulators: {
      host: LOOPBACK_HOST,
      authPort: ports.auth,
      firestorePort: ports.firestore,
      functionsPort: ports.functions,
    },
  };
}
