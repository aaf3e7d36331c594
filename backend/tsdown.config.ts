import { defineConfig } from 'tsdown';

export default defineConfig({
  entry: 'src/main.ts',
  platform: 'node',
  target: 'node20',
  fixedExtension: false,
  sourcemap: true,
  // The shared rules ship as TypeScript source, so they are compiled in.
  deps: { alwaysBundle: [/^@nightlife\/core/], onlyBundle: false },
});
