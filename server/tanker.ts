#!/usr/bin/env node
// The command's entry. It makes logged stacks name source files and lines, and then runs main.ts.

// Node maps only the modules that it loads after this call, which is why main.ts is imported on demand.
process.setSourceMapsEnabled(true);
// In a failed query's stack, the ten frames that Node keeps are all the database library's.
Error.stackTraceLimit = 30;

await import('./main');

export {};
