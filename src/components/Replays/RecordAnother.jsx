import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.constants';
import { useSessionStart } from '../../hooks/useSessionStart';
import { useSettings } from '../../hooks/useSettings';
import { GuideSheet } from '../Guide/GuideSheet';
import { StageButton } from './StageButton';

/** Straight to the countdown, in the sport of the replay on show. */
export function RecordAnother({ sport }) {
  const navigation = useNavigation();
  const { change } = useSettings();
  const { start, missingSensor, guideProps } = useSessionStart();

  function record() {
    change({ sport });
    navigation.replace(ROUTES.capture, { startsAtOnce: true });
  }

  return (
    <>
      <StageButton
        icon="record-circle-outline"
        disabled={Boolean(missingSensor)}
        onPress={() => start('capture', record)}
      >
        Record another
      </StageButton>
      {guideProps && <GuideSheet {...guideProps} />}
    </>
  );
}
