import type { ReactNode } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { Card } from '@/mood/look/Card';
import { Ink } from '@/mood/look/Ink';
import { tiltOf } from '@/mood/tilt';
import { Touchable, type TouchableProps } from './Touchable';

const BORDER = 7;
/** Wider cards lean less, or their corners would leave the column. */
const FULL_TILT_WIDTH = 170;

interface Props extends Pick<
  TouchableProps,
  'aria-label' | 'onPress' | 'onLongPress'
> {
  /** Gives the card its tilt. */
  id: string;
  width: number;
  title: string;
  /** Handwritten under the title. */
  note?: string;
  picture: (width: number) => ReactNode;
  /** A second control, such as a menu button, in the picture's top corner. */
  corner?: ReactNode;
}

/** A taped picture with its caption: the cell of every two-column grid. */
export function ScrapCard({
  id,
  width,
  title,
  note,
  picture,
  corner,
  ...press
}: Props) {
  return (
    <Card
      tilt={tiltOf(id) * Math.min(1, FULL_TILT_WIDTH / width)}
      tape={['top']}
      style={[tw`mb-2.5 mt-4`, { width }]}
    >
      <Touchable aria-label={title} {...press} style={{ padding: BORDER }}>
        {picture(width - BORDER * 2)}
        <Ink variant="cardTitle" numberOfLines={2} style={tw`mt-2`}>
          {title}
        </Ink>
        {Boolean(note) && (
          <Ink variant="note" tone="accent" numberOfLines={2}>
            {note}
          </Ink>
        )}
      </Touchable>
      {corner && <View style={tw`absolute right-1.5 top-3`}>{corner}</View>}
    </Card>
  );
}
