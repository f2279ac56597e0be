import type { Page } from '@playwright/test';
import { colord } from 'colord';
import { paletteOf } from '@/mood/palette';
import type { Mood } from '@/mood/types';

export const opaque = (colour: string) => colord(colour).alpha(1).toRgbString();

/** Whatever gives a mood away in a computed style: its colours at any opacity, and its tape's file. */
const tracesOf = (mood: Mood) => [
  ...[...Object.values(paletteOf(mood)), ...mood.lamps.map(lamp => lamp.colour)]
    .map(opaque)
    .filter(colour => colour !== 'rgb(0, 0, 0)')
    .flatMap(colour => [
      colour,
      colour.replace('rgb', 'rgba').replace(')', ','),
    ]),
  `/${mood.tape}.`,
];

/** Every element, on show or not, that wears anything of `others`. Miniatures and swatches are meant to. */
export function findOtherMoods(
  page: Page,
  current: Mood,
  others: readonly Mood[],
) {
  const own = tracesOf(current);
  const traces = others.flatMap(tracesOf).filter(trace => !own.includes(trace));

  return page.evaluate(traces => {
    const properties = [
      'color',
      'background-color',
      'background-image',
      'border-top-color',
      'border-bottom-color',
      'box-shadow',
      'fill',
      'stroke',
      'stop-color',
      'caret-color',
      'scrollbar-color',
    ];
    const exempt = [
      '[role=radio]:has([data-testid=miniature]) *',
      '[data-testid=swatch], [data-testid=swatch] *',
      // While the picker is open, every mood's layers wait unseen.
      'body:has([data-testid=miniature]) [style*="opacity: 0;"] *',
    ].join();
    return [
      ...document.querySelectorAll(`html, body, body *:not(${exempt})`),
    ].flatMap(element => {
      const style = getComputedStyle(element);
      return properties
        .map(name => `${name}: ${style.getPropertyValue(name)}`)
        .filter(worn => traces.some(trace => worn.includes(trace)))
        .map(
          worn =>
            `<${element.localName}> ${element.textContent.slice(0, 30)} ${worn}`,
        );
    });
  }, traces);
}

export const paperOnShow = (page: Page) =>
  page.getByTestId('paper').filter({ visible: true }).first();
