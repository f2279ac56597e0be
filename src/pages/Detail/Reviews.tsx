import { Button } from '@/components/Button';
import { FailureNote } from '@/components/FailureNote';
import { LoadingLine } from '@/components/LoadingLine';
import { SectionHeading } from '@/components/SectionHeading';
import { useReviews } from '@/hooks/useReviews';
import { Ink } from '@/mood/look/Ink';
import type { MovieDetail } from '@/types/film';
import { ReviewCard } from './ReviewCard';

export function Reviews({ detail }: { detail: MovieDetail }) {
  const { reviews, hasMore, isLoadingMore, failure, loadMore } =
    useReviews(detail);

  return (
    <>
      <SectionHeading>Reviews</SectionHeading>
      {reviews.length === 0 && !hasMore && (
        <Ink variant="hand">No reviews yet</Ink>
      )}
      {reviews.map(review => (
        <ReviewCard key={review.id} review={review} />
      ))}
      {isLoadingMore && <LoadingLine />}
      {failure ? (
        <FailureNote failure={failure} onRetry={loadMore} hasContent />
      ) : (
        hasMore && (
          <Button
            label="More reviews"
            aria-busy={isLoadingMore}
            onPress={loadMore}
          />
        )
      )}
    </>
  );
}
