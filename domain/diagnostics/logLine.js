// Lines of the diagnostics log. The user shares it, so it must hold no customer data or position.
// Any error message can quote either, so a line has only identifiers that come from the code.

const IDENTIFIER_PATTERN = /^[A-Za-z][A-Za-z_:/-]{0,63}$/;
// Hermes and V8: "at name (location:line:column)".
const STACK_FRAME_PATTERN = /^\s*at (?:async |new )?([\w$.<>]+) \(.*:(\d+:\d+)\)$/;
const MAX_FRAME_COUNT = 4;

function isLoggable(value) {
  if (typeof value === 'string') return IDENTIFIER_PATTERN.test(value);
  return typeof value === 'boolean' || (Number.isInteger(value) && Math.abs(value) < 1e6);
}

function listStackFrames({ message, stack }) {
  // The stack starts with the message, whose lines could pass for frames.
  if (typeof stack !== 'string' || !stack.includes(message)) return [];
  return stack
    .slice(stack.indexOf(message) + message.length)
    .split('\n')
    .map((line) => STACK_FRAME_PATTERN.exec(line))
    .filter((match) => match !== null)
    .slice(0, MAX_FRAME_COUNT)
    .map(([, functionName, position]) => `${functionName}@${position}`);
}

/** Omits each of `details` that is not an identifier, a boolean or an integer under a million. */
export function formatEvent(eventName, details = {}) {
  const fields = Object.entries(details).filter(([, value]) => isLoggable(value));
  return [eventName, ...fields.map(([key, value]) => `${key}=${value}`)].join(' ');
}

/** `error` can be any thrown value. */
export function formatError(operationName, error) {
  const { name, code, reason, message = '', stack } = error ?? {};
  return [
    formatEvent(`${operationName} failed`, { name, code, reason }),
    ...listStackFrames({ message: String(message), stack }),
  ].join(' ');
}
