/** The part of expo-file-system that the app uses, over a map from URI to size in bytes. */
export const fileSizesByUri = new Map<string, number>();
/** The original file of each copy, which stands for its content. */
export const originalUrisByUri = new Map<string, string>();

type PathSegment = string | { uri: string };

function joinSegments(segments: PathSegment[]): string {
  return segments.map((segment) => (typeof segment === "string" ? segment : segment.uri)).join("/");
}

export const Paths = { cache: "file:///cache", document: "file:///document" };

export class Directory {
  readonly uri: string;

  constructor(...segments: PathSegment[]) {
    this.uri = joinSegments(segments);
  }

  get exists(): boolean {
    return this.listFileUris().length > 0;
  }

  create(): void {}

  delete(): void {
    this.listFileUris().forEach((uri) => fileSizesByUri.delete(uri));
  }

  private listFileUris(): string[] {
    return [...fileSizesByUri.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
}

export class File {
  readonly uri: string;

  constructor(...segments: PathSegment[]) {
    this.uri = joinSegments(segments);
  }

  get exists(): boolean {
    return fileSizesByUri.has(this.uri);
  }

  get size(): number {
    return fileSizesByUri.get(this.uri) ?? 0;
  }

  create(): void {
    fileSizesByUri.set(this.uri, 0);
  }

  write(content: Uint8Array): void {
    fileSizesByUri.set(this.uri, content.length);
  }

  copy(destination: File): void {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    fileSizesByUri.set(destination.uri, this.size);
    originalUrisByUri.set(destination.uri, originalUrisByUri.get(this.uri) ?? this.uri);
  }

  delete(): void {
    fileSizesByUri.delete(this.uri);
  }
}
