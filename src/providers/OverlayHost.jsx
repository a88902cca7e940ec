import { useState } from 'react';
import { Portal } from 'react-native-paper';
import { Fill } from '../components/Row';
import { CoverContext } from '../hooks/useCoversScreen';

/** Where sheets and dialogs appear. Paper hides what they cover from a screen reader only on iOS. */
export function OverlayHost({ children }) {
  const [coverCount, setCoverCount] = useState(0);

  return (
    <CoverContext value={setCoverCount}>
      <Portal.Host>
        <Fill
          collapsable={false}
          importantForAccessibility={coverCount > 0 ? 'no-hide-descendants' : 'auto'}
        >
          {children}
        </Fill>
      </Portal.Host>
    </CoverContext>
  );
}
