// The package has no types of its own.
declare module 'saxen' {
  export function decode(text: string): string;
  export class Parser {
    on(event: 'openTag', hear: (name: string, attributes: () => Record<string, string>) => void): void;
    on(event: 'closeTag' | 'text' | 'cdata', hear: (text: string) => void): void;
    write(xml: string): void;
    end(): void;
  }
}
