import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { Icon, Text } from 'react-native-paper';
import { styles } from '../../styles/replays.styles';
import { colors } from '../../theme';
import { IconLine } from '../IconLine';
import { Note } from '../Note';
import { Fill, Row } from '../Row';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';

/** The ribbon's legend. A tap explains the rest of the picture. */
export function ReplayKey() {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Tappable
        aria-label="How to read this replay"
        style={styles.key}
        onPress={() => setIsOpen(true)}
      >
        <Fill>
          <Row style={styles.scale}>
            <Text variant="labelSmall">Slow</Text>
            <LinearGradient
              colors={colors.speedScale}
              start={[0, 0]}
              end={[1, 0]}
              style={styles.gradient}
            />
            <Text variant="labelSmall">Fast</Text>
          </Row>
          <Note variant="bodySmall">Hand path modelled, ball flight illustrative</Note>
        </Fill>
        <Icon source="information-outline" size={22} color={colors.silver} />
      </Tappable>
      {isOpen && (
        <Sheet title="Reading a replay" onDismiss={() => setIsOpen(false)}>
          <IconLine icon="gesture">
            The ribbon is the racket head’s path, from blue when slow to red when fast. Ghost
            rackets are 40 milliseconds apart.
          </IconLine>
          <IconLine icon="rhombus">
            The red diamond marks peak speed, which is taken as contact.
          </IconLine>
          <IconLine icon="arrow-top-right">
            The arrow shows where the face points: up is open, down is closed.
          </IconLine>
          <IconLine icon="circle-outline">
            The ring is where contact belongs for this stroke.
          </IconLine>
          <Note>
            Your phone measures the racket’s angle and speed. The hand’s path comes from a model of
            the arm, and the ball shows a good shot at about your speed.
          </Note>
        </Sheet>
      )}
    </>
  );
}
