import type { ChunkedTask } from '../../ChunkedTask';

/** The cost of selecting one of two items without the other. */
export interface CutLink<Item> {
  first: Item;
  second: Item;
  cost: number;
}

interface FlowNode {
  /** The unused capacity from the source if positive, and to the sink if negative. */
  excess: number;
  /** The unused capacity to each neighbour. */
  capacities: Map<FlowNode, number>;
  isSelected: boolean;
}

function getCapacity(from: FlowNode, to: FlowNode): number {
  return from.capacities.get(to) ?? 0;
}

/** Sends as much flow as possible from the root of the search tree `parents` to `end`. */
function augmentPath(
  start: FlowNode,
  end: FlowNode,
  parents: ReadonlyMap<FlowNode, FlowNode | null>,
): void {
  const steps: { from: FlowNode; to: FlowNode }[] = [];
  let node = end;
  for (let parent = parents.get(node); parent; parent = parents.get(node)) {
    steps.push({ from: parent, to: node });
    node = parent;
  }
  const flow = Math.min(
    start.excess,
    -end.excess,
    ...steps.map(({ from, to }) => getCapacity(from, to)),
  );
  for (const { from, to } of steps) {
    from.capacities.set(to, getCapacity(from, to) - flow);
    to.capacities.set(from, getCapacity(to, from) + flow);
  }
  start.excess -= flow;
  end.excess += flow;
}

/** Sends flow from `start` along one breadth-first search. Selects what it reaches if none can flow. */
function drainNode(start: FlowNode): void {
  const parents = new Map<FlowNode, FlowNode | null>([[start, null]]);
  let hasReachedSink = false;
  for (const node of parents.keys()) {
    if (node.excess < 0) {
      hasReachedSink = true;
      augmentPath(start, node, parents);
      if (start.excess <= 0) {
        return;
      }
    }
    node.capacities.forEach((capacity, neighbor) => {
      if (capacity > 0 && !neighbor.isSelected && !parents.has(neighbor)) {
        parents.set(neighbor, node);
      }
    });
  }
  if (!hasReachedSink) {
    parents.forEach((_parent, node) => (node.isSelected = true));
  }
}

/**
 * Returns the smallest set of items with the greatest sum of `scores`, less the costs of the `links` that
 * leave it. This is the source side of a minimum cut, found by augmenting paths.
 */
export async function findMinimumCut<Item>(
  task: ChunkedTask,
  scores: ReadonlyMap<Item, number>,
  links: readonly CutLink<Item>[],
): Promise<Set<Item>> {
  const nodes = new Map<Item, FlowNode>();
  scores.forEach((excess, item) =>
    nodes.set(item, { excess, capacities: new Map(), isSelected: false }),
  );
  for (const link of links) {
    const first = nodes.get(link.first);
    const second = nodes.get(link.second);
    if (first && second) {
      first.capacities.set(second, link.cost);
      second.capacities.set(first, link.cost);
    }
  }
  for (const node of nodes.values()) {
    while (node.excess > 0 && !node.isSelected) {
      drainNode(node);
      await task.yieldIfDue();
    }
  }
  return new Set(
    [...scores.keys()].filter(item => nodes.get(item)?.isSelected),
  );
}
