import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import chunk from 'lodash/chunk';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { FailureNote } from '@/components/FailureNote';
import { PageList, useCellWidth, useGridColumns } from '@/components/PageList';
import { FIRST_LIST } from '@/constants/homeLayouts';
import { useFilmList } from '@/hooks/useFilmList';
import { useMood } from '@/mood/look/useMood';
import { useSettings } from '@/store/settings';
import type { MovieSummary } from '@/types/film';
import { filmKey } from '@/utils/filmKey';
import { ArticleCard } from './ArticleCard';
import { CoverCard } from './CoverCard';
import { LayoutSwitcher } from './LayoutSwitcher';
import { ListChips } from './ListChips';
import { ListEnd } from './ListEnd';
import { Masthead } from './Masthead';
import { MoodHeading } from './MoodHeading';
import { SampleNote } from './SampleNote';
import { TicketCard } from './TicketCard';

const LAYOUTS = {
  magazine: { Card: ArticleCard, isGrid: true, hasCover: true },
  ticket: { Card: TicketCard, isGrid: false, hasCover: false },
  mood: { Card: ArticleCard, isGrid: true, hasCover: false },
};

export function Home() {
  const layout = useSettings(settings => settings.homeLayout);
  const mood = useMood();
  const [listName, setListName] = useState(FIRST_LIST);
  const list = useFilmList(layout === 'mood' ? mood : listName);
  const scroller = useRef<FlashListRef<MovieSummary[]>>(null);
  useScrollToTop(scroller);

  const { Card, isGrid, hasCover } = LAYOUTS[layout];
  const gridColumns = useGridColumns();
  const columns = isGrid ? gridColumns : 1;
  const width = useCellWidth(columns);
  const cover = hasCover ? list.films[0] : undefined;
  const hasFilms = list.films.length > 0;

  return (
    <PageList
      ref={scroller}
      // Rows, not `numColumns`: FlashList keeps a grid's row heights after that changes.
      data={chunk(cover ? list.films.slice(1) : list.films, columns)}
      keyExtractor={row => row.map(filmKey).join()}
      getItemType={() => (isGrid ? 'grid' : 'ticket')}
      renderItem={({ item: row }) => (
        <View style={tw`flex-row items-start justify-between`}>
          {row.map((film, column) => (
            <Card key={column} film={film} width={width} />
          ))}
        </View>
      )}
      onScroll={list.holdOrder}
      onEndReached={list.loadMore}
      refreshing={list.isRefreshing}
      onRefresh={list.refresh}
      header={
        <>
          <Masthead isRefreshing={list.isRefreshing} onRefresh={list.refresh} />
          <SampleNote />
          <LayoutSwitcher />
          {layout === 'mood' ? (
            <MoodHeading />
          ) : (
            <ListChips current={listName} onChange={setListName} />
          )}
          {list.failure && (
            <FailureNote
              failure={list.failure}
              onRetry={list.retry}
              hasContent={hasFilms}
            />
          )}
          {cover && <CoverCard film={cover} />}
        </>
      }
      footer={<ListEnd list={list} columns={columns} />}
    />
  );
}
