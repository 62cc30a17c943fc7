/** Caches `compute` for as long as its argument, an immutable record or table, is reachable. */
export function memoizeByIdentity<Key extends object, Value>(compute: (key: Key) => Value) {
  const values = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    let value = values.get(key);
    if (value === undefined) {
      value = compute(key);
      values.set(key, value);
    }
    return value;
  };
}

export interface Computation<Input, Output> {
  input: Input;
  output: Output;
}

/** Like `memoizeByIdentity`, and `compute` may reuse parts of the previous computation. */
export function memoizeIncrementally<Input extends object, Output>(
  compute: (input: Input, previous: Computation<Input, Output> | undefined) => Output,
): (input: Input) => Output {
  // Weak, so that the records are released at sign-out.
  let previous: WeakRef<Computation<Input, Output>> | undefined;
  const getComputation = memoizeByIdentity((input: Input) => {
    const computation = { input, output: compute(input, previous?.deref()) };
    previous = new WeakRef(computation);
    return computation;
  });
  return (input) => getComputation(input).output;
}
