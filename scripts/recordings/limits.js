// What `npm run score` must reach on each known set, by its folder's name: a point short of what it
// does reach. Tighten a limit when its score improves.
const countsAndNames = ({ precision, recall, straySounds, names }) => ({
  'Precision, %': { min: precision },
  'Recall, %': { min: recall },
  'Sounds for no stroke, % of strokes': { max: straySounds },
  'Hits that sound after the peak': { max: 0 },
  'Peak to count, median ms': { max: 450 },
  'Peak to count, 9 in 10 ms': { max: 800 },
  'Named right, %': { min: names },
  'Named right when mirrored, %': { min: names },
  'Named right with the screen turned over, %': { min: names },
});

const LIMITS = {
  'mocap-8players': {
    ...countsAndNames({ precision: 96.1, recall: 96.5, straySounds: 3.2, names: 98.3 }),
    'Path error, median cm': { max: 4.7 },
    'Path error, 9 in 10 cm': { max: 10.1 },
  },
  'phone-couchcourt': {
    ...countsAndNames({ precision: 97.7, recall: 99, straySounds: 1, names: 99 }),
    'Swings in files with no strokes': { max: 3 },
    'Sounds in files with no strokes': { max: 1 },
  },
  'watch-3players': countsAndNames({ precision: 99, recall: 99, straySounds: 1, names: 99 }),
  'phone-walking': { 'Swings in files with no strokes': { max: 1 } },
  'small-cases': { 'Files exactly right, %': { min: 100 } },
};

/** A line for each of a set's scores that is past its limit. */
export const missesOf = (set, scores) =>
  Object.entries(LIMITS[set] ?? {})
    .filter(
      ([measure, { min = 0, max = Infinity }]) =>
        !(scores[measure] >= min && scores[measure] <= max),
    )
    .map(
      ([measure, { min, max }]) =>
        `${set}: "${measure}" must be ${min === undefined ? `${max} or less` : `${min} or more`}`,
    );
