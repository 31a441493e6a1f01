/** Code that a browser fetches apart from the rest. `module` is there once it has come. */
export interface Chunk<Module> {
  module?: Module;
  load(): Promise<Module>;
}

export function chunk<Module>(importModule: () => Promise<Module>): Chunk<Module> {
  const self: Chunk<Module> = { load: async () => (self.module ??= await importModule()) };
  return self;
}
