import { parseRecording } from '../../dev/motion/recording';

const SAMPLES = [
  { tMs: 0, turn: { x: 1, y: 2, z: 3 } },
  { tMs: 10, turn: { x: -1.5, y: 0, z: 0.2 } },
];

test.each([
  ['plain rows', 't_ms,gx,gy,gz\n0,1,2,3\n10,-1.5,0,0.2'],
  ['empty acceleration columns', 't_ms,gx,gy,gz,ax,ay,az\n0,1,2,3,,,\n10,-1.5,0,0.2,,,\n'],
  [
    'a byte-order mark and Windows line ends',
    '\uFEFFt_ms,gx,gy,gz\r\n0,1,2,3\r\n10,-1.5,0,0.2\r\n',
  ],
  ['semicolons and empty rows', '\nt_ms;gx;gy;gz\n\n0;1;2;3\n;;;\n10;-1.5;0;0.2\n\n'],
  ['a title above the header', 'Sunday, "forehands\n\nt_ms;gx;gy;gz\n0;1;2;3\n10;-1.5;0;0.2'],
  ['semicolons and decimal commas', 't_ms;gx;gy;gz\n0;1;2;3\n10,0;-1,5;0;0,2'],
  ['spaces, capitals and another order', 'GX, T_MS, Gy, gz\n 1, 0, 2, 3\n-1.5, 10, 0, 2E-1'],
])('a recording with %s is read', (_, text) => {
  expect(parseRecording(text)).toEqual(SAMPLES);
});

test.each([
  ['', 'line 1: the file is empty'],
  ['time,x,y,z\n0,1,2,3', 'line 1: the header must'],
  ['Title\nt_ms;gx;gy;gz\n0;1,5;2.5;3', 'line 3: gy is "2.5", but must be a number such as 1,25'],
  ['t_ms,gx,gy,gz,ax,ay,az\n0,1,2,3,0,0,1', 'Is the file in g?'],
  ['t_ms,gx,gy,gz,ax,ay,az\n0,1,2,3,0,0,9\n10,1,2,3,,,', 'line 3: ax, ay and az are empty'],
  ['t_ms,gx,gy,gz\n0,1,2,3\n200,1,2,3', 'samples are 200 ms apart'],
  ['t_ms,gx,gy,gz\n\n0,1,fast,3', 'line 3: gy is "fast"'],
  ['t_ms,gx,gy,gz\n0,1,2', 'line 2: gz is ""'],
  ['t_ms,gx,gy,gz\n0,1,5,2,5,3,5', 'line 2: it has more values'],
  ['t_ms,gx,gy,gz\n10,1,2,3\n0,1,2,3', 'line 3: t_ms is earlier'],
  ['t_ms,gx,gy,gz\n0,900,2,3', 'Is the file in degrees?'],
  ['t_ms,gx,gy,gz\n0,1,2,3\n0.01,1,2,3', 'Is t_ms in milliseconds?'],
])('%j gets the message "%s"', (text, message) => {
  expect(() => parseRecording(text)).toThrow(message);
});
