import { useState } from 'react';
import { GuideSheet } from '../Guide/GuideSheet';
import { HandField, LevelField } from '../Guide/PlayerFields';
import { Chevron, ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { SensitivityRow } from './SensitivityRow';
import { WideRow } from './SettingRows';

export function SwingSettings() {
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const closeGuide = () => setIsGuideOpen(false);

  return (
    <>
      <RowGroup title="Your swing">
        <WideRow>
          <HandField />
        </WideRow>
        <WideRow>
          <LevelField />
        </WideRow>
        <SensitivityRow />
        <ListRow title="Grip and safety" right={<Chevron />} onPress={() => setIsGuideOpen(true)} />
      </RowGroup>
      {isGuideOpen && <GuideSheet onDone={closeGuide} onDismiss={closeGuide} />}
    </>
  );
}
