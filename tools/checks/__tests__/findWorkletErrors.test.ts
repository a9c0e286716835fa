import ts from 'typescript';
import { findWorkletErrors } from '../findWorkletErrors';

function checkSource(source, otherSources = {}) {
  const sources = { '/main.ts': source, ...otherSources };
  const options = { strict: true, noLib: true, types: [] };
  const host = Object.assign(ts.createCompilerHost(options), {
    directoryExists: () => true,
    fileExists: path => path in sources,
    readFile: path => sources[path],
  });
  return findWorkletErrors(
    ts.createProgram(Object.keys(sources), options, host),
  );
}

it('accepts a worklet that calls a worklet from another file', () => {
  const errors = checkSource(
    `import { scale } from './math'; function draw() { 'worklet'; scale(); }`,
    {
      '/math.ts': `export function scale() { 'worklet'; }`,
    },
  );

  expect(errors).toEqual([]);
});

it('reports an imported function without the directive', () => {
  const errors = checkSource(
    `import { scale } from './math'; function draw() { 'worklet'; scale(); }`,
    {
      '/math.ts': 'export function scale() {}',
    },
  );

  expect(errors).toEqual([
    expect.stringMatching(/"scale" is used in a worklet/),
  ]);
});

it('treats a gesture callback as a worklet', () => {
  const errors = checkSource(
    'function save() {} usePanGesture({ onUpdate: () => save() });',
  );

  expect(errors).toEqual([
    expect.stringMatching(/"save" is used in a worklet/),
  ]);
});

it('accepts a function that scheduleOnRN runs on the JS thread', () => {
  const errors = checkSource(
    `function save() {} function release() { 'worklet'; scheduleOnRN(save); }`,
  );

  expect(errors).toEqual([]);
});

it('reports a worklet that is defined below its caller', () => {
  const errors = checkSource(
    `function draw() { 'worklet'; scale(); } function scale() { 'worklet'; }`,
  );

  expect(errors).toEqual([
    expect.stringMatching(/"scale" must be defined above/),
  ]);
});

it.each(['frameCount = 1', 'frameCount += 1', 'frameCount++'])(
  'reports %s on a captured variable',
  statement => {
    const errors = checkSource(
      `let frameCount = 0; function draw() { 'worklet'; ${statement}; }`,
    );

    expect(errors).toEqual([
      expect.stringMatching(/"frameCount" is assigned in a worklet/),
    ]);
  },
);

it("accepts an assignment to the worklet's own variable", () => {
  const errors = checkSource(
    `function draw() { 'worklet'; let frameCount = 0; frameCount += 1; }`,
  );

  expect(errors).toEqual([]);
});

it('reports a call into a library that has no worklets', () => {
  const errors = checkSource(
    `import { round } from 'decimal'; function draw() { 'worklet'; round(); }`,
    {
      '/node_modules/decimal/index.d.ts': 'export function round(): void;',
    },
  );

  expect(errors).toEqual([
    expect.stringMatching(/"round" is a library function/),
  ]);
});

it.each(['{ draw() {} }', '{ draw: () => {} }', '{ draw }'])(
  'reports %s as an implementation of a method that a worklet calls',
  layer => {
    const errors = checkSource(`
    interface Layer { draw(): void }
    function drawScene(layer: Layer) { 'worklet'; layer.draw(); }
    function draw() {}
    const layer: Layer = ${layer};`);

    expect(errors).toEqual([
      expect.stringMatching(/is passed to code that calls it/),
    ]);
  },
);
