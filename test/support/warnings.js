import { format } from 'node:util';

let logged = [];
let expected = null;

/** For a test that provokes a failure: it must log something, and only what matches `pattern`. */
export function expectWarnings(pattern) {
  expected = pattern;
}

export function failTestsThatWarn() {
  beforeEach(() => {
    logged = [];
    expected = null;
    for (const level of ['warn', 'error']) {
      jest.spyOn(console, level).mockImplementation((...parts) => logged.push(format(...parts)));
    }
  });

  afterEach(() => {
    expect(logged.filter((line) => !expected?.test(line))).toEqual([]);
    if (expected) expect(logged).not.toEqual([]);
  });
}
