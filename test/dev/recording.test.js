import { parseRecording } from '../../dev/motion/recording';

const SAMPLES = [
  { tMs: 0, x: 1, y: 2, z: 3 },
  { tMs: 10, x: -1.5, y: 0, z: 0.2 },
];

test.each([
  ['plain rows', 't_ms,gx,gy,gz\n0,1,2,3\n10,-1.5,0,0.2'],
  ['empty acceleration columns', 't_ms,gx,gy,gz,ax,ay,az\n0,1,2,3,,,\n10,-1.5,0,0.2,,,\n'],
  [
    'a byte-order mark and Windows line ends',
    '\uFEFFt_ms,gx,gy,gz\r\n0,1,2,3\r\n10,-1.5,0,0.2\r\n',
  ],
  ['semicolons and empty rows', '\nt_ms;gx;gy;gz\n\n0;1;2;3\n;;;\n10;-1.5;0;0.2\n\n'],
  ['spaces, capitals and another order', 'GX, T_MS, Gy, gz\n 1, 0, 2, 3\n-1.5, 10, 0, 2E-1'],
])('a recording with %s is read', (_, text) => {
  expect(parseRecording(text)).toEqual(SAMPLES);
});

test.each([
  ['', 'line 1: the file is empty'],
  ['time,x,y,z\n0,1,2,3', 'line 1: the first row must'],
  ['t_ms,gx,gy,gz\n\n0,1,fast,3', 'line 3: gy is "fast"'],
  ['t_ms,gx,gy,gz\n0,1,2', 'line 2: gz is ""'],
  ['t_ms,gx,gy,gz\n0,1,5,2,5,3,5', 'line 2: it has more values'],
  ['t_ms,gx,gy,gz\n10,1,2,3\n0,1,2,3', 'line 3: t_ms is earlier'],
  ['t_ms,gx,gy,gz\n0,900,2,3', 'Is the file in degrees?'],
  ['t_ms,gx,gy,gz\n0,1,2,3\n0.01,1,2,3', 'Is t_ms in milliseconds?'],
])('%j gets the message "%s"', (text, message) => {
  expect(() => parseRecording(text)).toThrow(message);
});
