import { View } from 'react-native';
import tw from 'twrnc';
import { Touchable } from '@/components/Touchable';
import { Cutout } from '@/mood/look/Cutout';
import { Ink } from '@/mood/look/Ink';
import type { ListName } from '@/types/film';

const LISTS: { name: ListName; label: string }[] = [
  { name: 'trending', label: 'Trending' },
  { name: 'nowPlaying', label: 'Now playing' },
  { name: 'popular', label: 'Popular' },
  { name: 'upcoming', label: 'Upcoming' },
];

/** A pen's wavy line, longer than any label and cut to fit. */
const SQUIGGLE = `M0 2${'q2-3 4 0t4 0'.repeat(30)}v1.8${'q-2 3-4 0t-4 0'.repeat(30)}z`;

interface Props {
  current: ListName;
  onChange: (name: ListName) => void;
}

export function ListChips({ current, onChange }: Props) {
  return (
    <View
      role="tablist"
      aria-label="Lists"
      style={tw`flex-row flex-wrap justify-between gap-x-1.5`}
    >
      {LISTS.map(({ name, label }) => (
        <Touchable
          key={name}
          role="tab"
          aria-label={label}
          aria-selected={name === current}
          onPress={() => onChange(name)}
          style={tw`justify-center`}
        >
          <Ink
            variant={name === current ? 'label' : 'caption'}
            tone={name === current ? 'ink' : 'softInk'}
          >
            {label}
          </Ink>
          {name === current && (
            <View style={tw`-mb-1.5 h-1.5`}>
              <Cutout path={SQUIGGLE} fill="accent" />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}
