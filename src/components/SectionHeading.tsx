import tw from 'twrnc';
import { Ink } from '@/mood/look/Ink';

export function SectionHeading({ children }: { children: string }) {
  return (
    <Ink
      role="heading"
      aria-level={2}
      variant="heading"
      tone="accentInk"
      style={tw`pb-2 pt-5`}
    >
      {children}
    </Ink>
  );
}
