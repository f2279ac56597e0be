import tw from 'twrnc';
import { Button } from '@/components/Button';
import { usePageFrame } from '@/hooks/usePageFrame';
import { Ink } from '@/mood/look/Ink';
import { Surface } from '@/mood/look/Surface';

interface Props {
  isMissing: boolean;
  onWatch: () => void;
}

export function TrailerBar({ isMissing, onWatch }: Props) {
  const { side, bottom } = usePageFrame();

  return (
    <Surface
      fill="veil"
      edge="rule"
      style={[
        tw`border-t pt-3`,
        { paddingHorizontal: side, paddingBottom: Math.max(bottom, 12) },
      ]}
    >
      {isMissing ? (
        <Ink variant="hand" style={tw`py-2 text-center`}>
          No trailer available
        </Ink>
      ) : (
        <Button
          label="Watch trailer"
          icon="play"
          kind="solid"
          onPress={onWatch}
        />
      )}
    </Surface>
  );
}
