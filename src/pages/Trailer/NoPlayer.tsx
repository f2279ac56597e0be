import { Linking } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyPrompt } from '@/components/EmptyPrompt';
import type { TrailerLinks } from '@/types/film';

interface Props {
  links: TrailerLinks;
  onRetry: () => void;
}

export function NoPlayer({ links, onRetry }: Props) {
  const { trailerUrl, trailerExternalUrl: address } = links;
  if (!address) return <EmptyPrompt text="No trailer available" />;

  const site = address.startsWith('https://vimeo.com/') ? 'Vimeo' : 'YouTube';
  return (
    <EmptyPrompt text="This trailer does not play inside the app">
      <Button
        label={`Open ${site}`}
        icon="open-outline"
        kind="solid"
        onPress={() => Linking.openURL(address)}
      />
      {trailerUrl && <Button label="Retry" kind="plain" onPress={onRetry} />}
    </EmptyPrompt>
  );
}
