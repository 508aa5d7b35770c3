declare module 'tiny-inflate' {
  export default function inflate(source: Uint8Array, destination: Uint8Array): Uint8Array;
}
