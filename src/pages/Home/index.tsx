import { Text } from 'react-native';

export function Home() {
  return <Text>Movie Trailer Browser</Text>;
}
