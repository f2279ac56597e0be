import { exportFileName } from './exportFileName';

test.each([
  ['Alien (2)', 'Alien-2-poster.png'],
  ['Ame\u0301lie', 'Amélie-poster.png'],
  ['千と千尋の神隠し', '千と千尋の神隠し-poster.png'],
  ['../Face/Off: 100%?#', 'Face-Off-100-poster.png'],
  ['🍿❤️', 'poster.png'],
])('%s is exported as %s', (name, file) => {
  expect(exportFileName(name)).toBe(file);
});

test('a name fits every file system', () => {
  expect(
    Buffer.byteLength(exportFileName('𠮷'.repeat(200))),
  ).toBeLessThanOrEqual(255);
});
