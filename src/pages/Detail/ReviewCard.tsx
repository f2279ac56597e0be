import { useState } from 'react';
import { Text } from 'react-native';
import tw from 'twrnc';
import { Button } from '@/components/Button';
import { Card } from '@/mood/look/Card';
import { Ink } from '@/mood/look/Ink';
import type { Review } from '@/types/film';
import { openingOf, readReview, type Paragraph } from './reviewText';

export function ReviewCard({ review }: { review: Review }) {
  const [isOpen, setOpen] = useState(false);
  const paragraphs = readReview(review.content);
  const opening = openingOf(paragraphs);
  const isLong = opening !== undefined;
  const byline = [
    review.author && `@${review.author}`,
    review.rating && `${review.rating}/10`,
  ].filter(Boolean);

  return (
    <Card role="article" style={tw`mb-4 gap-2 px-4 py-3`}>
      {byline.length > 0 && <Ink variant="label">{byline.join(' · ')}</Ink>}
      {isLong && !isOpen ? (
        <Ink>{opening}</Ink>
      ) : (
        paragraphs.map((spans, place) => <Prose key={place} spans={spans} />)
      )}
      {isLong && (
        <Button
          label={isOpen ? 'Show less' : 'Read more'}
          kind="plain"
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
          style={tw`-my-2 -ml-3 self-start`}
        />
      )}
    </Card>
  );
}

function Prose({ spans }: { spans: Paragraph }) {
  return (
    <Ink>
      {spans.map(({ text, isBold, isItalic }, place) => (
        <Text
          key={place}
          style={[isBold && tw`font-bold`, isItalic && tw`italic`]}
        >
          {text}
        </Text>
      ))}
    </Ink>
  );
}
