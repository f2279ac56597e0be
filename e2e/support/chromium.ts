import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The Chromium on PATH, or else the place where Playwright keeps its own. */
export const chromiumPath = () =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(folder => NAMES.map(name => path.join(folder, name)))
    .find(existsSync) ?? chromium.executablePath();

export default function installChromium() {
  if (!existsSync(chromiumPath()))
    execSync('playwright install chromium', { stdio: 'inherit' });
}
