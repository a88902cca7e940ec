import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

const PADEL_HOLES = [
  [24, 10],
  [19, 14],
  [29, 14],
  [24, 17],
  [19.5, 21],
  [28.5, 21],
];

const HEADS = {
  tennis: ({ color }) => (
    <G stroke={color} fill="none">
      <Ellipse cx={24} cy={13.5} rx={10} ry={13} strokeWidth={2.6} />
      <Path d="M18 24 24 35 30 24" strokeWidth={2.4} />
      <Path d="M19.5 3v21M24 1v25M28.5 3v21M15 8h18M14 13.5h20M15 19h18" strokeWidth={1} />
    </G>
  ),
  padel: ({ color, ground }) => (
    <>
      <Path d="M11 16a13 13 0 0 1 26 0c0 9-9 12-11 19h-4c-2-7-11-10-11-19z" fill={color} />
      {PADEL_HOLES.map(([x, y]) => (
        <Circle key={`${x} ${y}`} cx={x} cy={y} r={1.6} fill={ground} />
      ))}
    </>
  ),
  pickleball: ({ color }) => (
    <Path
      d="M19 2h10a7 7 0 0 1 7 7v16c0 5-7 6-10 10h-4c-3-4-10-5-10-10V9a7 7 0 0 1 7-7z"
      fill={color}
    />
  ),
};

/** The sport's racket in `color`, drawn on `ground`. */
export function RacketGlyph({ sport, size, color, ground }) {
  const Head = HEADS[sport];

  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <G transform="translate(-1.5 1.5) rotate(38 24 24)">
        <Head color={color} ground={ground} />
        <Rect x={21.5} y={34} width={5} height={14} rx={2} fill={color} />
      </G>
    </Svg>
  );
}
