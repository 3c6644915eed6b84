export { finishPasskeyRegistration, startPasskeyRegistration } from './passkeyRegistration.js';
export { finishPasskeySignIn, startPasskeySignIn } from './passkeySignIn.js';
export { requestPhoneCode, verifyPhoneCode } from './phoneSignIn.js';
