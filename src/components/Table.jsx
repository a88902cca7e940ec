import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { styles } from '../styles/display.styles';
import { Note } from './Note';

/** Figures in columns. Each row is its name and then its cells; TalkBack reads them with the headings. */
export function Table({ headings, rows }) {
  const labelOf = ([name, ...cells]) =>
    `${name}: ${cells.map((cell, index) => `${headings[index].toLowerCase()} ${cell}`).join(', ')}`;

  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.tableRow}>
        <View style={styles.rowName} />
        {headings.map((heading) => (
          <Note key={heading} variant="labelSmall" style={styles.cell}>
            {heading}
          </Note>
        ))}
      </View>
      {rows.map((row) => (
        <View key={row[0]} accessible aria-label={labelOf(row)} style={styles.tableRow}>
          {row.map((cell, index) => (
            <Text
              key={index}
              variant="titleSmall"
              maxFontSizeMultiplier={1.15}
              style={index === 0 ? styles.rowName : styles.cell}
            >
              {cell}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}
