import { useEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';
import { Text } from 'react-native-paper';
import { clamp, range } from '../../domain/math';
import { useWidth } from '../../hooks/useWidth';
import { styles } from '../../styles/stats.styles';
import { space } from '../../theme';
import { IconAction } from '../IconAction';

/** Pages that scroll sideways into the past. Page 0, the present, is on the right. */
export function Pager({ page, pageCount, title, onPage, children }) {
  const [width, onLayout] = useWidth(4 * space.lg);
  const list = useRef(null);
  const pageInView = useRef(0);

  useEffect(() => {
    if (pageInView.current === page) return;
    pageInView.current = page;
    list.current.scrollToOffset({ offset: page * width, animated: false });
  }, [page, width]);

  function onScroll({ nativeEvent }) {
    const nearest = clamp(Math.round(nativeEvent.contentOffset.x / width), 0, pageCount - 1);
    if (nearest === pageInView.current) return;
    pageInView.current = nearest;
    onPage(nearest);
  }

  return (
    <View onLayout={onLayout}>
      <View style={styles.pagerHeader}>
        <IconAction
          icon="chevron-left"
          label="Earlier"
          disabled={page >= pageCount - 1}
          onPress={() => onPage(page + 1)}
        />
        <Text variant="titleSmall" style={styles.pagerTitle}>
          {title}
        </Text>
        <IconAction
          icon="chevron-right"
          label="Later"
          disabled={page === 0}
          onPress={() => onPage(page - 1)}
        />
      </View>
      <FlatList
        ref={list}
        horizontal
        inverted
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={range(pageCount)}
        keyExtractor={String}
        renderItem={({ item }) => (
          <View aria-hidden={item !== page} style={{ width }}>
            {children(item, width)}
          </View>
        )}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        initialNumToRender={2}
        windowSize={3}
        onScroll={onScroll}
      />
    </View>
  );
}
