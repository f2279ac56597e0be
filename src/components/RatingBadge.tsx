import type { ViewStyle } from 'react-native';
import tw from 'twrnc';
import { Ink } from '@/mood/look/Ink';
import { Surface } from '@/mood/look/Surface';
import { formatRating } from '@/utils/filmLabel';

/** Sits in its parent's corner. An unrated title has none. */
export function RatingBadge({
  rating,
  style,
}: {
  rating: number;
  style?: ViewStyle;
}) {
  if (rating === 0) return null;

  return (
    <Surface
      fill="accent"
      style={[tw`absolute right-1.5 top-3 rounded-full px-2 py-0.5`, style]}
    >
      <Ink variant="badge" tone="onAccent">
        {`★ ${formatRating(rating)}`}
      </Ink>
    </Surface>
  );
}
