/** A stream's `first` block of bytes, and `all` its blocks, that one included. */
export async function peek(stream) {
  const rest = stream[Symbol.asyncIterator]();
  const { value: first = Buffer.alloc(0) } = await rest.next();
  async function* all() {
    yield first;
    yield* rest;
  }
  return { first, all: all() };
}
