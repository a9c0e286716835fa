/** Prints one benchmark row for `tools/benchmarks/measureInBrowser.ts`. */
export function printResult(
  name: string,
  value: number,
  maximum: number,
): void {
  console.log(
    JSON.stringify({
      name,
      value,
      target: `At most ${maximum}`,
      passed: value <= maximum,
    }),
  );
}
