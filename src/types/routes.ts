import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MovieSummary } from './film';

export type NotebookSection = 'films' | 'posters';
export type ContentSetting = 'region' | 'language';

export type TabRoutes = {
  Home: undefined;
  Search: { startTyping: true } | undefined;
  Notebook: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Carries all that the card knew, so that the page opens at once. */
  Detail: { film: MovieSummary };
  Trailer: { film: MovieSummary };
  Editor: { film: MovieSummary } | { posterId: string };
  Scrapbook: { section: NotebookSection };
  ContentChoice: { setting: ContentSetting };
  About: undefined;
};

export type StackPageProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges our routes into useNavigation()
    interface RootParamList extends StackRoutes {}
  }
}
