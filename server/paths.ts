import { fileURLToPath } from 'node:url';

// This file and the built dist/tanker.js both sit one folder below the package root.
const packageFile = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const webBuildDir = packageFile('dist/web');
export const demoCityFile = packageFile('demo/city.yaml');
