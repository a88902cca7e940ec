// three.js calls this as it loads, and React Native's `process` lacks it. All that three has to
// say is that @react-three/fiber loads it with `require`, which we cannot change.
process.emitWarning ??= () => {};
