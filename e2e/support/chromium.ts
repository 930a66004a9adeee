import { execFileSync } from 'node:child_process';

export function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' });
  return path.trim();
}
