import { View } from 'react-native';
import tw from 'twrnc';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { SectionHeading } from '@/components/SectionHeading';
import { forgetRecentQueries, useRecentQueries } from '@/store/recentQueries';

export function RecentQueries({ onPick }: { onPick: (text: string) => void }) {
  const { queries } = useRecentQueries();
  if (queries.length === 0) return null;

  return (
    <>
      <View style={tw`flex-row flex-wrap items-end justify-between`}>
        <SectionHeading>Recent</SectionHeading>
        <Button
          label="Clear"
          aria-label="Clear recent searches"
          kind="plain"
          onPress={forgetRecentQueries}
          style={tw`-mr-3`}
        />
      </View>
      <View
        role="group"
        aria-label="Recent searches"
        style={tw`flex-row flex-wrap gap-x-2`}
      >
        {queries.map(({ text }) => (
          <Chip key={text} label={text} onPress={() => onPick(text)} />
        ))}
      </View>
    </>
  );
}
