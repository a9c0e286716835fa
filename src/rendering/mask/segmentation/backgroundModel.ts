import { readLinearColor } from '../../linearColor';
import { compareColors, type LogColor } from './logColor';
import { LINEAR_VALUES, type PixelGraph } from './pixelGraph';

const CELL_SIZE_PX = 8;

interface Cell {
  red: number;
  green: number;
  blue: number;
  weight: number;
  /** The number of steps to a cell that contains background pixels. */
  distance: number;
}

/** Compares a pixel, by `compareColors`, with the background that is expected at its position. */
type BackgroundModel = (index: number) => LogColor;

function addColor(cell: Cell, red: number, green: number, blue: number): void {
  cell.red += red;
  cell.green += green;
  cell.blue += blue;
  cell.weight++;
}

/** Turns sums into means. An empty cell takes the mean of its neighbours that are nearer to data. */
function fillCells(
  { task }: PixelGraph,
  cells: Cell[],
  columnCount: number,
): Promise<void> {
  const queue = [...cells.keys()].filter(index => cells[index].distance === 0);
  return task.forEach(queue, index => {
    const cell = cells[index];
    cell.red /= cell.weight;
    cell.green /= cell.weight;
    cell.blue /= cell.weight;
    const column = index % columnCount;
    const neighborIndices = [
      column > 0 ? index - 1 : -1,
      column < columnCount - 1 ? index + 1 : -1,
      index - columnCount,
      index + columnCount,
    ].filter(neighborIndex => cells[neighborIndex]?.distance > cell.distance);
    for (const neighborIndex of neighborIndices) {
      const neighbor = cells[neighborIndex];
      if (neighbor.weight === 0) {
        neighbor.distance = cell.distance + 1;
        queue.push(neighborIndex);
      }
      addColor(neighbor, cell.red, cell.green, cell.blue);
    }
  });
}

/** Extends the colour of `backgroundIndices` over the image, and returns a comparison with it. */
export async function createBackgroundModel(
  graph: PixelGraph,
  backgroundIndices: readonly number[],
): Promise<BackgroundModel> {
  const { data, width, height } = graph.pixels;
  const columnCount = Math.ceil(width / CELL_SIZE_PX);
  const cells = Array.from(
    { length: columnCount * Math.ceil(height / CELL_SIZE_PX) },
    (): Cell => ({ red: 0, green: 0, blue: 0, weight: 0, distance: Infinity }),
  );

  function getCell(index: number): Cell {
    const row = Math.floor(index / width / CELL_SIZE_PX);
    return cells[
      row * columnCount + Math.floor((index % width) / CELL_SIZE_PX)
    ];
  }

  await graph.task.forEach(backgroundIndices, index => {
    const cell = getCell(index);
    cell.distance = 0;
    addColor(
      cell,
      LINEAR_VALUES[data[4 * index]],
      LINEAR_VALUES[data[4 * index + 1]],
      LINEAR_VALUES[data[4 * index + 2]],
    );
  });
  await fillCells(graph, cells, columnCount);

  return index => {
    const { red, green, blue } = getCell(index);
    const color = readLinearColor(
      graph.pixels,
      index % width,
      Math.floor(index / width),
    );
    return compareColors(color, [red, green, blue], graph.logOffset);
  };
}
