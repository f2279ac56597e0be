// Makes the production web builds that Playwright drives: `sample`, `tmdb`, or both.
import { execSync } from 'node:child_process';

const TOKENS: Record<string, string> = { sample: '', tmdb: 'stand-in-token' };

const asked = process.argv.slice(2);
for (const name of asked.length > 0 ? asked : Object.keys(TOKENS)) {
  execSync(`expo export --platform web --output-dir build/${name}`, {
    stdio: ['ignore', 'ignore', 'inherit'],
    // A developer's own token in .env must not reach a test build.
    env: { ...process.env, EXPO_NO_DOTENV: '1', TMDB_READ_TOKEN: TOKENS[name] },
  });
}
