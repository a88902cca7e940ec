// The app loads its 3D scene only when a replay opens. This entry loads it at once, for check.js.
import '../../index';
import '../../src/screens/Replays/ViewerScreen';
