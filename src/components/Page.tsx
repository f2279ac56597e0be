import { ScrollView, type ScrollViewProps } from 'react-native';
import tw from 'twrnc';
import { usePageFrame } from '@/hooks/usePageFrame';

/** A scrolling page: a centred column, clear of the bars above and below. */
export function Page({ contentContainerStyle, ...props }: ScrollViewProps) {
  const { side, top, bottom } = usePageFrame();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      style={[tw`flex-1`, { marginTop: top }]}
      contentContainerStyle={[
        { paddingHorizontal: side, paddingBottom: bottom + 24 },
        contentContainerStyle,
      ]}
    />
  );
}
