import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useDeferredValue, type Ref } from 'react';
import { RefreshControl, View } from 'react-native';
import tw from 'twrnc';
import { usePageFrame } from '@/hooks/usePageFrame';
import { FadesInView } from '@/mood/look/FadesInView';
import { usePalette } from '@/mood/look/useMood';

/** Half the gap between two columns. Every row, header and footer pads itself by this much. */
const CELL_PADDING = 8;
const DRAW_AHEAD = 250;

interface Props<Item> extends Omit<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'ListFooterComponent'
> {
  ref?: Ref<FlashListRef<Item>>;
  header?: React.ReactNode;
  footer?: React.ReactNode;
}

export const useGridColumns = () => (usePageFrame().hasLargeText ? 1 : 2);

/** The width left for a card in one of `columns` columns. */
export function useCellWidth(columns: number) {
  const { width } = usePageFrame();
  return Math.floor((width + CELL_PADDING * 2) / columns) - CELL_PADDING * 2;
}

/** A page that is one long list or grid, of which only the part on show is mounted. */
export function PageList<Item>({
  header,
  footer,
  onRefresh,
  refreshing,
  renderItem,
  ...props
}: Props<Item>) {
  const { side, top, bottom } = usePageFrame();
  // The first cards are painted before those below the fold are built.
  const isFilled = useDeferredValue(Boolean(props.data?.length), false);

  return (
    <View style={[tw`flex-1`, { marginTop: top }]}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReachedThreshold={2}
        drawDistance={isFilled ? DRAW_AHEAD : 0}
        overrideProps={{ initialDrawBatchSize: 1 }}
        {...props}
        renderItem={info => (
          <FadesInView style={cell}>{renderItem?.(info)}</FadesInView>
        )}
        ListHeaderComponent={<View style={cell}>{header}</View>}
        ListFooterComponent={<View style={cell}>{footer}</View>}
        refreshControl={
          onRefresh ? (
            <PullToRefresh
              refreshing={Boolean(refreshing)}
              onRefresh={onRefresh}
            />
          ) : undefined
        }
        contentContainerStyle={{
          paddingHorizontal: side - CELL_PADDING,
          paddingBottom: bottom + 24,
        }}
      />
    </View>
  );
}

function PullToRefresh(props: React.ComponentProps<typeof RefreshControl>) {
  const { accent, card } = usePalette();
  return (
    <RefreshControl
      {...props}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={card}
    />
  );
}

const cell = { paddingHorizontal: CELL_PADDING };
