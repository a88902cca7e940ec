// What three.js needs and a phone lacks. Node and browsers have both, so only a phone would fail.

// It calls this as it loads, only to say that @react-three/fiber loads it with `require`.
process.emitWarning ??= () => {};

// Its renderer uses this to forget objects that were never disposed. We dispose all of ours.
globalThis.FinalizationRegistry ??= class {
  register() {}
  unregister() {}
};
