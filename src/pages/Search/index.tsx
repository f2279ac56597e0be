import {
  useNavigation,
  useRoute,
  useScrollToTop,
  type RouteProp,
} from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import tw from 'twrnc';
import { IconButton } from '@/components/IconButton';
import { PageHeader } from '@/components/PageHeader';
import { PageList } from '@/components/PageList';
import { TextField } from '@/components/TextField';
import { MIN_QUERY_LENGTH, useFilmSearch } from '@/hooks/useFilmSearch';
import { KeyboardAvoidingView } from '@/services/device/inputViews';
import type { MovieSummary } from '@/types/film';
import type { TabRoutes } from '@/types/routes';
import { Outcome } from './Outcome';
import { RecentQueries } from './RecentQueries';
import { ResultCard } from './ResultCard';
import { useQueryMemory } from './useQueryMemory';

const PROMPT = 'Find a film or series';
/** Laid out during the wait, so that results only have to be written in. */
const BLANKS = Array<null>(5).fill(null);

export function Search() {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<TabRoutes, 'Search'>>();
  const [typed, setTyped] = useState('');
  const search = useFilmSearch(typed);
  const field = useRef<TextInput>(null);
  const scroller = useRef<FlashListRef<MovieSummary | null>>(null);
  useScrollToTop(scroller);
  useQueryMemory(typed, search.films.length > 0 ? search.query : '');

  useEffect(() => {
    if (params?.startTyping) field.current?.focus();
  }, [params]);

  const open = (film: MovieSummary) => {
    Keyboard.dismiss();
    navigation.navigate('Detail', { film });
  };
  const clear = () => {
    setTyped('');
    field.current?.focus();
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={tw`flex-1`}>
      <PageList
        ref={scroller}
        data={search.isLoading ? BLANKS : search.films}
        renderItem={({ item }) => <ResultCard film={item} onOpen={open} />}
        drawDistance={100}
        onEndReached={search.loadMore}
        onScrollBeginDrag={Keyboard.dismiss}
        header={
          <>
            <PageHeader title="Search" />
            <TextField
              ref={field}
              role="searchbox"
              label={PROMPT}
              placeholder={PROMPT}
              icon="search"
              value={typed}
              onChangeText={setTyped}
              enterKeyHint="search"
              autoCapitalize="none"
              autoCorrect={false}
              hint={
                search.isTooShort
                  ? `Type at least ${MIN_QUERY_LENGTH} characters.`
                  : undefined
              }
              trailing={
                typed !== '' && (
                  <IconButton
                    label="Clear search"
                    icon="close"
                    tone="softInk"
                    onPress={clear}
                  />
                )
              }
            />
            {search.query === '' && <RecentQueries onPick={setTyped} />}
          </>
        }
        footer={<Outcome search={search} />}
      />
    </KeyboardAvoidingView>
  );
}
