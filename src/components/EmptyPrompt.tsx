import type { ReactNode } from 'react';
import tw from 'twrnc';
import { Doodle } from '@/mood/look/Doodle';
import { Ink } from '@/mood/look/Ink';
import { Spoken } from '@/mood/look/Spoken';
import { Surface } from '@/mood/look/Surface';
import type { Voice } from '@/mood/types';

type Props = ({ line: keyof Voice } | { text: string }) & {
  children?: ReactNode;
};

/** A handwritten prompt where content will go: a `line` in the mood's voice, or fixed `text`. */
export function EmptyPrompt({ children, ...words }: Props) {
  return (
    <Surface
      edge="outline"
      style={tw`my-2 items-center gap-3 rounded-xl border border-dashed px-5 py-6`}
    >
      <Doodle size={60} />
      {'line' in words ? (
        <Spoken
          words={({ voice }) => voice[words.line]}
          frameStyle={tw`self-stretch`}
          style={tw`text-center`}
        />
      ) : (
        <Ink variant="hand" style={tw`text-center`}>
          {words.text}
        </Ink>
      )}
      {children}
    </Surface>
  );
}
