import { decodeHTML } from 'entities/lib/decode.js';
import { marked } from 'marked';
import { cutAtWord, tidySpaces } from '@/utils/text';

export interface Span {
  text: string;
  isBold: boolean;
  isItalic: boolean;
}

export type Paragraph = Span[];

/** In characters. A short line still takes a whole one. */
const LINE_LENGTH = 40;
const OPENING_LENGTH = 5 * LINE_LENGTH;

const TAG = /(<\/?[a-z][^<>]*>)/i;
const UNSEEN = /<!--.*?-->|<(script|style)\b.*?<\/\1>/gis;
const TYPED_BLOCK = /<\/?(p|div|center|blockquote)\b[^<>]*>/gi;
/** Markdown refuses `**this **`, but many reviewers write it. */
const LOOSE_BOLD = /(^|[^*\w])\*\*([^*\n]+)\*\*(?![*\w])/g;

const BOLD = /^(b|strong|h\d)$/;
const ITALIC = /^(i|em|cite)$/;
const BLOCK = /^(p|h\d|li|ul|ol|hr|tr|pre|blockquote)$/;

function toHtml(content: string) {
  const markdown = content
    .replace(/\r\n?/g, '\n')
    .replace(UNSEEN, '')
    .replace(TYPED_BLOCK, '\n\n')
    // An indented paragraph is prose here, never code.
    .replace(/^[ \t]+/gm, '')
    .replace(LOOSE_BOLD, '$1<b>$2</b>');
  return marked.parse(markdown, { async: false, breaks: true });
}

/** A review's mix of Markdown and HTML as text with emphasis. Links keep only their words. */
export function readReview(content: string): Paragraph[] {
  const paragraphs: Paragraph[] = [[]];
  const style = { isBold: false, isItalic: false };
  let marker = '';
  let itemNumber: number | undefined;

  function write(text: string) {
    const paragraph = paragraphs.at(-1) ?? [];
    const kept = paragraph.length ? text : text.trimStart();
    if (!kept) return;
    paragraph.push({ text: marker + kept, ...style });
    marker = '';
  }

  function obey(tag: string) {
    const name = /\w+/.exec(tag)?.[0].toLowerCase() ?? '';
    const opens = !tag.startsWith('</');
    if (BLOCK.test(name)) {
      paragraphs.push([]);
      // A tag that was never closed ends with its paragraph.
      style.isBold = style.isItalic = false;
    }
    if (BOLD.test(name)) style.isBold = opens;
    if (ITALIC.test(name)) style.isItalic = opens;
    if (name === 'br') write('\n');
    if (name === 'ol') {
      itemNumber = opens ? Number(/\d+/.exec(tag)?.[0] ?? 1) : undefined;
    }
    if (name === 'li' && opens) {
      marker = itemNumber === undefined ? '• ' : `${itemNumber++}. `;
    }
  }

  // Splitting leaves text at the even places and tags at the odd ones.
  toHtml(content)
    .split(TAG)
    .forEach((part, index) =>
      index % 2 ? obey(part) : write(decodeHTML(part.replace(/\s+/g, ' '))),
    );
  return paragraphs.filter(paragraph => paragraph.length > 0);
}

export const plainText = (paragraphs: Paragraph[]) =>
  paragraphs
    .map(spans =>
      spans
        .map(span => span.text)
        .join('')
        .trim(),
    )
    .join('\n');

/** The first few lines of a long review, or nothing when it is short enough to show whole. */
export function openingOf(paragraphs: Paragraph[]) {
  const lines = plainText(paragraphs).split(/\n+/).map(tidySpaces);
  const kept: string[] = [];
  let room = OPENING_LENGTH;
  for (const line of lines) {
    if (room < LINE_LENGTH) return kept.join('\n');
    const start = cutAtWord(line, room);
    kept.push(start);
    if (start !== line) return kept.join('\n');
    room -= Math.max(line.length, LINE_LENGTH);
  }
}
