import type { ReactNode } from 'react';
import tw from 'twrnc';
import { Touchable } from '@/components/Touchable';
import { Surface } from '@/mood/look/Surface';

/** The ring and the gap inside it, on both sides of a picture. */
export const RING_SPACE = 8;

interface Props {
  label: string;
  isChosen: boolean;
  /** Ringed although not chosen, as while it is previewed. */
  isMarked?: boolean;
  onChoose: () => void;
  caption?: ReactNode;
  children: ReactNode;
}

/** One of a row of small pictures to choose from. */
export function Sample({
  label,
  isChosen,
  isMarked,
  onChoose,
  caption,
  children,
}: Props) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isChosen}
      onPress={onChoose}
      style={tw`items-center`}
    >
      <Surface
        edge={isChosen || isMarked ? 'accent' : 'clear'}
        style={[tw`rounded-md border-2 p-0.5`, !isChosen && tw`border-dashed`]}
      >
        {children}
      </Surface>
      {caption}
    </Touchable>
  );
}
