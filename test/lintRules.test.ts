import { execFileSync } from 'node:child_process';

/** The rules that ESLint finds broken in `code`, were it at `path`. */
function brokenRules(path: string, code: string): string[] {
  const lint = `
    const { ESLint } = require('eslint');
    new ESLint().lintText(process.argv[2], { filePath: process.argv[1] })
      .then(([{ messages }]) => console.log(JSON.stringify(messages.map(({ ruleId }) => ruleId))));`;
  return JSON.parse(
    execFileSync(process.execPath, ['-e', lint, path, code], {
      encoding: 'utf8',
    }),
  );
}

it('refuses imports against the direction of the layers', () => {
  const imports = [
    '@/pages/Home',
    '@/store/settings',
    '@/mood/look/Ink',
    '@/mood/moods',
  ];
  const code = imports.map(path => `export * from '${path}';`).join('\n');
  expect(brokenRules('src/services/example.ts', code)).toEqual(
    Array(3).fill('import/no-restricted-paths'),
  );
});

it("refuses another page, colour literals and TMDB's field names in a page", () => {
  const code = `export * from '@/pages/Search';
    export const looks = ['#fff', 'rgba(0, 0, 0, 0.5)', 'white', { poster_path: '' }];`;
  expect(new Set(brokenRules('src/pages/Home/example.ts', code))).toEqual(
    new Set(['import/no-restricted-paths', 'no-restricted-syntax']),
  );
  expect(
    brokenRules(
      'src/pages/Home/example.ts',
      "export const looks = ['#fff', 'rgb(0, 0, 0)', 'white'];",
    ),
  ).toHaveLength(3);
});
