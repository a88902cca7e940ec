import { extent } from 'd3-array';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { UNIT_LABELS } from '../../constants/labels.constants';
import { headSpeedOf } from '../../domain/swing/speed';
import { inUnits } from '../../domain/swing/units';
import { racketWordOf } from '../../helpers/format.helper';
import { useSettings } from '../../hooks/useSettings';
import { styles } from '../../styles/replays.styles';
import { colors } from '../../theme';
import { IconLine } from '../IconLine';
import { Note } from '../Note';
import { Fill } from '../Row';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';
import { SCALE_RAD_S } from './speedScale';

function KeySheet({ model: { sport, hasOwnPath }, onDismiss }) {
  const racket = racketWordOf(sport);

  return (
    <Sheet title="Reading a replay" onDismiss={onDismiss}>
      <IconLine icon="gesture">
        The ribbon is the path of the {racket}’s head. Its colours mean the same speeds in every
        replay. Its outlines are 40 milliseconds apart.
      </IconLine>
      <IconLine icon="rhombus">
        The diamond is where it turned fastest, which need not be at contact.
      </IconLine>
      <IconLine icon="arrow-top-right">
        The arrow shows where the face points: up is open, down is closed.
      </IconLine>
      <IconLine icon="dots-circle">
        The pink ring is a guide to where contact belongs. The figure is always stood to match it:
        your phone can’t tell early from late.
      </IconLine>
      <Note>
        {hasOwnPath
          ? `Your phone measured the ${racket}’s angle, its speed and the shape of its path.`
          : `In this older replay your phone measured only the ${racket}’s angle and speed.`}{' '}
        The body and the ball’s flight are only there to help you picture it.
      </Note>
    </Sheet>
  );
}

/** The key to the ribbon and the ring. A tap explains the rest of the picture. */
export function ReplayKey({ model, showsSpeeds }) {
  const { units } = useSettings().settings;
  const [isOpen, setIsOpen] = useState(false);
  const [slow, fast] = extent(SCALE_RAD_S).map((radS) =>
    Math.round(inUnits(headSpeedOf(radS, model.sport), units)),
  );

  return (
    <>
      <Tappable
        aria-label="How to read this replay"
        style={styles.key}
        onPress={() => setIsOpen(true)}
      >
        <View style={styles.scale}>
          <LinearGradient
            colors={colors.speedScale}
            start={[0, 0]}
            end={[1, 0]}
            style={styles.gradient}
          />
          <View style={styles.scaleEnds}>
            <Text variant="labelSmall">{showsSpeeds ? slow : 'Slow'}</Text>
            {showsSpeeds && (
              <Note variant="labelSmall">
                {racketWordOf(model.sport)} {UNIT_LABELS[units]}
              </Note>
            )}
            <Text variant="labelSmall">{showsSpeeds ? fast : 'Fast'}</Text>
          </View>
        </View>
        <Icon source="dots-circle" size={20} color={colors.guide} />
        <Fill>
          <Text variant="labelSmall">Where contact belongs</Text>
        </Fill>
        <Icon source="information-outline" size={20} color={colors.silver} />
      </Tappable>
      {isOpen && <KeySheet model={model} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
