// When a write commits while a listener is registering, the Firestore emulator can drop the change
// or corrupt the stream ("Received message larger than max"); the bare SDK shows the same. Files
// that use listeners therefore retry a failed test, and print the first failure. A test that is
// retried in run after run has a fault of its own.

jest.retryTimes(2, { logErrorsBeforeRetry: true });
