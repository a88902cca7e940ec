import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { styles } from '../styles/layout.styles';
import { Note } from './Note';
import { Panel } from './Panel';

/** Rows on one card, with lines between them and a heading above. */
export function RowGroup({ title, children }) {
  return (
    <View style={styles.group}>
      {title && (
        <Note variant="titleSmall" role="heading" style={styles.groupTitle}>
          {title}
        </Note>
      )}
      <Panel flush>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider horizontalInset />}
            {row}
          </Fragment>
        ))}
      </Panel>
    </View>
  );
}
