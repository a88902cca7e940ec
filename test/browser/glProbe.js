// Runs in the page before the app does, and counts what the app asks of WebGL.

const probe = { frames: 0, drawsThisFrame: 0, uploads: 0, resources: 0 };
window.glProbe = probe;

function after(method, count) {
  const original = window.WebGL2RenderingContext.prototype[method];
  window.WebGL2RenderingContext.prototype[method] = function (...args) {
    count();
    return original.apply(this, args);
  };
}

after('clear', () => Object.assign(probe, { frames: probe.frames + 1, drawsThisFrame: 0 }));
after('bufferData', () => (probe.uploads += 1));
for (const draw of ['drawArrays', 'drawElements', 'drawArraysInstanced', 'drawElementsInstanced']) {
  after(draw, () => (probe.drawsThisFrame += 1));
}
for (const kind of ['Buffer', 'Program', 'VertexArray']) {
  after(`create${kind}`, () => (probe.resources += 1));
  after(`delete${kind}`, () => (probe.resources -= 1));
}
