import { fireEvent, screen } from '@testing-library/react-native';
import { aReview, createFakeCatalogue } from '@test/fakeCatalogue';
import { renderApp } from '@test/renderApp';
import { NO_TRAILER } from '@/services/catalogue/trailerLinks';

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

it('shows the facts, the cast, and a long review in full when asked', async () => {
  const content = `**Bold** ${'words '.repeat(60)}the end`;
  await renderApp(
    createFakeCatalogue(undefined, { reviews: [aReview('1', { content })] }),
  );
  await press(/^Film 2,/);

  expect(await screen.findByText('First Actor')).toBeOnTheScreen();
  expect(screen.getByText('1999 · 1 h 52 min · ★ 7.5')).toBeOnTheScreen();
  expect(screen.queryByText(/the end$/)).toBeNull();
  await press('Read more');
  expect(screen.getByText(/^Bold words .* the end$/)).toBeOnTheScreen();
});

it('says when there are no reviews and no trailer', async () => {
  await renderApp(
    createFakeCatalogue(undefined, { ...NO_TRAILER, reviews: [] }),
  );
  await press(/^Film 2,/);
  expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
  expect(screen.getByText('No trailer available')).toBeOnTheScreen();
});

it('keeps its reviews when the next page fails, and retries that page', async () => {
  const moreReviews = { language: 'en-US', page: 2 };
  const catalogue = createFakeCatalogue(undefined, { moreReviews });
  await renderApp(catalogue);
  await press(/^Film 2,/);
  await screen.findByText('Review 1.');

  catalogue.failWith('unauthorised');
  await press('More reviews');
  expect(await screen.findByText('Service unavailable')).toBeOnTheScreen();
  catalogue.failWith(null);
  await press('Retry');
  expect(await screen.findByText('Review 2.')).toBeOnTheScreen();
  expect(screen.getByText('Review 1.')).toBeOnTheScreen();
});
