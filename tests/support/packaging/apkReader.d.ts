declare module '@devicefarmer/adbkit-apkreader' {
  export function open(apk: Buffer): Promise<{ readManifest: () => Promise<unknown> }>;
}
