import { openingOf, plainText, readReview } from './reviewText';

it.each([
  ['One.\r\n\r\nTwo\r\nlines.', 'One.\nTwo\nlines.'],
  ['## Verdict\n\n> Quoted\n\n---\n\nEnd', 'Verdict\nQuoted\nEnd'],
  [
    '[My blog](https://example.com) and <a href="x">more</a>',
    'My blog and more',
  ],
  ['<p>**Bold** in HTML</p><p>Next<br/>line</p>', 'Bold in HTML\nNext\nline'],
  ['Tom &amp; Jerry&rsquo;s &#233;t&eacute;', 'Tom & Jerry’s été'],
  ['- One\n- Two\n\n7. Seven\n8. Eight', '• One\n• Two\n7. Seven\n8. Eight'],
  ['    An _indented_ start', 'An indented start'],
  ['**Loosely closed ** bold', 'Loosely closed  bold'],
  ['Rating: ** stars, by **me**', 'Rating: ** stars, by me'],
  ['Fine<script>alert(1)</script><!-- note -->.', 'Fine.'],
])('shows no markup in %j', (content, shown) => {
  expect(plainText(readReview(content))).toBe(shown);
});

it.each([
  'I <3 it, and 2 < 3 > 1',
  'What the f**k',
  '*** out of *****',
  '★★½ 千尋 👍🏽',
])('leaves %j as it was typed', content => {
  expect(plainText(readReview(content))).toBe(content);
});

it('keeps emphasis, from Markdown and HTML alike', () => {
  expect(readReview('_**Both**_ <em>one</em>')).toEqual([
    [
      { text: 'Both', isBold: true, isItalic: true },
      { text: ' ', isBold: false, isItalic: false },
      { text: 'one', isBold: false, isItalic: true },
    ],
  ]);
});

it.each([
  ['Short.\n\nAnd sweet.', undefined],
  [`# Title\n\n${'word '.repeat(99)}`, `Title\n${'word '.repeat(31)}word…`],
  ['a\nb\nc\nd\ne\nf', 'a\nb\nc\nd\ne'],
])('opens a review with five lines at most (%#)', (content, opening) => {
  expect(openingOf(readReview(content))).toBe(opening);
});
