import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Icon } from 'react-native-paper';
import { ROUTES } from '../../constants/routes.constants';
import { byStroke, fastestOf } from '../../domain/swing/summary';
import { countOf, formatSpeed } from '../../helpers/format.helper';
import { useReplayQuery } from '../../hooks/queries/useReplayQuery';
import { useAccess, useAllowance } from '../../hooks/useAccess';
import { useCore } from '../../hooks/useCore';
import { useGate } from '../../hooks/useGate';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { useShowsSpeeds } from '../../hooks/useShowsSpeeds';
import { useTouchGuard } from '../../hooks/useTouchGuard';
import { currentAccess } from '../../stores/current';
import { colors } from '../../theme';
import { Confirmation } from '../Confirmation';
import { Chevron, ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { LockedTag } from '../Tag';

function BestReplay({ session, swing, saving }) {
  const { beganWithSpeeds, settings } = session;
  const navigation = useNavigation();
  const core = useCore();
  const { replaysLeft } = useAllowance();
  const isSaved = Boolean(useReplayQuery(swing.id).data);
  const isOpen = useAccess().capture || isSaved;
  const speed = useShowsSpeeds(session) && formatSpeed(swing, settings.units);
  const guard = useTouchGuard(session);
  const gate = useGate();
  const [isAsking, setIsAsking] = useState(false);

  function watch() {
    if (navigation.isFocused()) {
      navigation.navigate(ROUTES.viewer, { id: swing.id, beganWithSpeeds });
    }
  }

  function save() {
    setIsAsking(false);
    saving.run(() => session.saveReplay(swing.stroke).then(watch));
  }

  const offer = () =>
    gate('capture', () => (currentAccess(core).isPro ? save() : setIsAsking(true)));

  return (
    <>
      <ListRow
        left={<Icon source="play-circle" size={32} color={colors.ball} />}
        title={`Fastest ${swing.stroke}`}
        detail={[speed, isSaved ? 'Watch it again' : 'Save and watch'].filter(Boolean).join(' · ')}
        right={isOpen ? <Chevron /> : <LockedTag />}
        {...guard(isSaved ? watch : offer)}
      />
      {isAsking && (
        <Confirmation
          title="Use a demo replay?"
          message={`Saving this swing uses one. You have ${countOf(replaysLeft, 'replay')} left.`}
          confirmLabel="Save replay"
          isHarmless
          onConfirm={save}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

/** Offers the fastest swing of each stroke as a replay. */
export function BestReplays({ session, swings }) {
  const saving = useOneAtATime();

  return (
    <RowGroup title="Replay your best">
      {byStroke(swings).map(([stroke, ofStroke]) => (
        <BestReplay key={stroke} session={session} swing={fastestOf(ofStroke)} saving={saving} />
      ))}
    </RowGroup>
  );
}
