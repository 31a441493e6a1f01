// The package has no types of its own.
declare module 'saxen' {
  type Decode = (text: string) => string;
  export class Parser {
    on(event: 'openTag', hear: (name: string, attributes: () => Record<string, string>, decode: Decode) => void): void;
    on(event: 'closeTag' | 'text', hear: (text: string, decode: Decode) => void): void;
    write(xml: string): void;
    end(): void;
  }
}
