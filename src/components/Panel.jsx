import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider, Text, useTheme } from 'react-native-paper';
import { styles } from '../styles/panel.styles';
import { Note } from './Note';

/** A rounded card. A `flush` one has no padding, for rows that run from edge to edge. */
export function Panel({ title, flush = false, style, children, ...props }) {
  const backgroundColor = useTheme().colors.surface;

  return (
    <View style={[styles.panel, !flush && styles.padded, { backgroundColor }, style]} {...props}>
      {title && (
        <Text variant="titleMedium" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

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
