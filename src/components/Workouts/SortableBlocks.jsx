import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Icon, Text } from 'react-native-paper';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { clamp } from '../../domain/math';
import { MAX_BLOCKS, moveBlock } from '../../domain/workout/workout';
import { blockTextOf, blockTitleOf } from '../../helpers/workoutText.helper';
import { useDragToReorder } from '../../hooks/useDragToReorder';
import { styles } from '../../styles/workouts.styles';
import { colors, space } from '../../theme';
import { IconAction } from '../IconAction';
import { Note } from '../Note';
import { Tappable } from '../Tappable';

const ROW_DP = 76;
const MOVES = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

function BlockRow({ block, index, rowHeight, reorder, onEdit, onDuplicate, onRemove, onStep }) {
  const { order, drag, gestureFor } = reorder;
  const { id } = block;
  const title = blockTitleOf(block, index);

  const position = useAnimatedStyle(() => {
    const isHeld = drag.get()?.id === id;
    const slot = order.get().includes(id) ? order.get().indexOf(id) : index;
    return {
      zIndex: isHeld ? 1 : 0,
      backgroundColor: isHeld ? colors.ballPale : colors.white,
      transform: [
        { translateY: isHeld ? drag.get().top : withTiming(slot * rowHeight, { duration: 150 }) },
        { scale: isHeld ? 1.03 : 1 },
      ],
    };
  });

  return (
    <Animated.View style={[styles.block, { height: rowHeight - space.sm }, position]}>
      <GestureDetector gesture={gestureFor(id)}>
        <View testID={`handle-${index + 1}`} aria-hidden collapsable={false} style={styles.handle}>
          <Icon source="drag" size={26} color={colors.grey} />
        </View>
      </GestureDetector>
      <Tappable
        aria-label={`${title}, ${blockTextOf(block)}`}
        accessibilityActions={MOVES}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        style={styles.blockText}
        onPress={onEdit}
      >
        <Text variant="titleMedium" numberOfLines={1}>
          {title}
        </Text>
        <Note numberOfLines={1}>{blockTextOf(block)}</Note>
      </Tappable>
      <IconAction
        icon="content-copy"
        size={20}
        label={`Duplicate block ${index + 1}`}
        disabled={!onDuplicate}
        onPress={onDuplicate}
      />
      <IconAction icon="close" label={`Remove block ${index + 1}`} onPress={onRemove} />
    </Animated.View>
  );
}

export function SortableBlocks({ blocks, scrollRef, onChange, onEdit, onDuplicate }) {
  const rowHeight = ROW_DP * Math.max(1, useWindowDimensions().fontScale);
  const ids = useMemo(() => blocks.map((block) => block.id), [blocks]);
  const move = (from, to) => onChange(moveBlock(blocks, from, clamp(to, 0, blocks.length - 1)));
  const reorder = useDragToReorder({ ids, rowHeight, scrollRef, onMove: move });

  return (
    <View style={{ height: blocks.length * rowHeight }}>
      {blocks.map((block, index) => (
        <BlockRow
          key={block.id}
          block={block}
          index={index}
          rowHeight={rowHeight}
          reorder={reorder}
          onEdit={() => onEdit(block)}
          onDuplicate={blocks.length < MAX_BLOCKS ? () => onDuplicate(index) : undefined}
          onRemove={() => onChange(blocks.toSpliced(index, 1))}
          onStep={(step) => move(index, index + step)}
        />
      ))}
    </View>
  );
}
