import type { ReactNode } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { Card } from '@/mood/look/Card';
import { Ink } from '@/mood/look/Ink';

interface Props {
  title: string;
  message?: string;
  /** The way on, such as a Retry button. */
  children?: ReactNode;
}

/** A taped note for what went wrong, announced when it appears. */
export function PaperNote({ title, message, children }: Props) {
  return (
    <Card
      role="alert"
      tilt={-0.6}
      tape={['top']}
      style={tw`mb-4 mt-5 flex-row flex-wrap items-center gap-3 px-4 pb-3 pt-4`}
    >
      <View style={tw`shrink grow basis-40`}>
        <Ink variant="hand">{title}</Ink>
        {message && (
          <Ink variant="caption" tone="softInk">
            {message}
          </Ink>
        )}
      </View>
      {children}
    </Card>
  );
}
