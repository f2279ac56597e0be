import { useNavigation } from '@react-navigation/native';
import type { MovieSummary } from '@/types/film';

export function useOpenFilm(film: MovieSummary) {
  const navigation = useNavigation();
  return () => navigation.navigate('Detail', { film });
}
