import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useCore } from '../../hooks/useCore';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { styles } from '../../styles/replays.styles';
import { CrashBoundary } from '../CrashBoundary';
import { Placeholder } from '../Placeholder';
import { Fill } from '../Row';
import { ReplayCanvas } from './ReplayCanvas';
import { ViewChoices } from './ViewChoices';

const RADIANS_PER_DP = 0.009;

const COURT_NAMES = {
  tennis: 'a tennis court',
  padel: 'a glass-walled padel court',
  pickleball: 'a pickleball court',
};

const describe = ({ stroke, sport, flight }) =>
  `Your ${stroke} on ${COURT_NAMES[sport]}. The ball clears the net and bounces${flight.glassBounce ? ', then comes off the glass' : ''}.`;

const NoPicture = () => (
  <Placeholder
    icon="cube-off-outline"
    title="This phone can’t draw the 3D view"
    message="Your speeds and the speed curve are below."
  />
);

export function ReplayStage({ model, other, playback, children }) {
  const { crashReports } = useCore().services;
  const { fitTo, orbitBy, scrubTo, zoomBy } = playback.getState();
  // Android takes the GL context away from a hidden view, and does not say so.
  const isOnScreen = useIsOnScreen();

  // Nor does it resize the context with its view, so a new height takes a new canvas.
  const [height, setHeight] = useState(0);

  function onLayout({ nativeEvent: { layout } }) {
    fitTo(layout);
    setHeight(layout.height);
  }

  const orbit = Gesture.Pan()
    .withTestId('orbit')
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) =>
      orbitBy({ azimuth: -changeX * RADIANS_PER_DP, elevation: changeY * RADIANS_PER_DP }),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => zoomBy(scaleChange));

  function onGlFailure(error) {
    crashReports.report(error);
    scrubTo(model.contact.tMs);
  }

  return (
    <View style={styles.stage}>
      <CrashBoundary onError={onGlFailure} Fallback={NoPicture}>
        <GestureDetector gesture={Gesture.Simultaneous(orbit, pinch)}>
          <Fill
            accessible
            role="img"
            aria-label={describe(model)}
            collapsable={false}
            onLayout={onLayout}
          >
            {isOnScreen && height > 0 && (
              <ReplayCanvas key={height} model={model} other={other} playback={playback} />
            )}
          </Fill>
        </GestureDetector>
        <ViewChoices playback={playback} />
      </CrashBoundary>
      <View style={[styles.floating, styles.stageActions]}>{children}</View>
    </View>
  );
}
