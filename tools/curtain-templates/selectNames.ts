/** Returns the `names` that start with one of `prefixes`, or all of them if there is no prefix. */
export function selectNames(names: string[], prefixes: string[]): string[] {
  for (const prefix of prefixes) {
    if (!names.some(name => name.startsWith(prefix))) {
      throw new Error(
        `prefix must match one of ${names.join(', ')}; received ${prefix}`,
      );
    }
  }
  return prefixes.length === 0
    ? names
    : names.filter(name => prefixes.some(prefix => name.startsWith(prefix)));
}
