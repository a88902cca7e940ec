import { format } from 'node:util';

let logged = [];
let areExpected = false;

/** For a test that provokes a failure on purpose. It then fails if nothing is logged. */
export function expectWarnings() {
  areExpected = true;
}

export function failTestsThatWarn() {
  beforeEach(() => {
    logged = [];
    areExpected = false;
    for (const level of ['warn', 'error']) {
      jest.spyOn(console, level).mockImplementation((...parts) => logged.push(format(...parts)));
    }
  });

  afterEach(() => {
    if (areExpected) expect(logged).not.toEqual([]);
    else expect(logged).toEqual([]);
  });
}
