// The scene without src/polyfills.js. check.js expects this to fail, which shows that it can.
import '../../src/screens/Replays/ViewerScreen';
