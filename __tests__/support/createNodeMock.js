import { noop } from 'es-toolkit/function';

/** The option of `render` that returns the ref of a `View` or a `Text`. See jest/nativeSetup.js. */
export function createNodeMock() {
  return {
    _nativeTag: 1,
    blur: noop,
    focus: noop,
    measure: noop,
    measureInWindow: noop,
    measureLayout: noop,
    setNativeProps: noop,
  };
}
