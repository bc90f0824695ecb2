import { sankey } from 'd3-sankey';
import type { FlowBand } from '../../domain/analysis/moneyFlow';

export const NODE_WIDTH = 8;

/** Leaves room for a two-line label beside even the thinnest band. */
const NODE_GAP = 26;

export interface NodeBox {
  x: number;
  y: number;
  height: number;
}

export interface BandLayout extends NodeBox {
  band: FlowBand;
  isSource: boolean;
  /** The outline of the band between its node and the hub. */
  path: string;
}

/** A filled outline: on a narrow screen a thick stroke along the centre line would overlap itself. */
function buildRibbonPath(
  x0: number,
  y0: number,
  x1: number,
  y1: number,
  thickness: number,
): string {
  const middle = (x0 + x1) / 2;
  const half = thickness / 2;
  const upperEdge = `M${x0},${y0 - half}C${middle},${y0 - half} ${middle},${y1 - half} ${x1},${y1 - half}`;
  const lowerEdge = `V${y1 + half}C${middle},${y1 + half} ${middle},${y0 + half} ${x0},${y0 + half}`;
  return `${upperEdge}${lowerEdge}Z`;
}

/** Routes every source into one hub, and the hub into every target. */
export function layOutMoneyFlow(
  sources: readonly FlowBand[],
  targets: readonly FlowBand[],
  width: number,
  height: number,
): { hub: NodeBox; bands: BandLayout[] } {
  const bands = [...sources, ...targets];
  const hubIndex = bands.length;
  const { nodes, links } = sankey()
    .nodeWidth(NODE_WIDTH)
    .nodePadding(NODE_GAP)
    .nodeSort(null)
    .iterations(0)
    .extent([
      [0, NODE_GAP / 2],
      [width, height - NODE_GAP / 2],
    ])({
    nodes: Array.from({ length: bands.length + 1 }, () => ({})),
    links: bands.map(({ amountMinor: value }, index) =>
      index < sources.length
        ? { source: index, target: hubIndex, value }
        : { source: hubIndex, target: index, value },
    ),
  });
  const boxes = nodes.map(({ x0 = 0, y0 = 0, y1 = 0 }) => ({
    x: x0,
    y: y0,
    height: Math.max(y1 - y0, 1),
  }));
  const hub = boxes[hubIndex];
  return {
    hub,
    bands: bands.map((band, index) => {
      const box = boxes[index];
      const isSource = index < sources.length;
      const [left, right] = isSource ? [box, hub] : [hub, box];
      const { y0 = 0, y1 = 0 } = links[index];
      const path = buildRibbonPath(left.x + NODE_WIDTH, y0, right.x, y1, box.height);
      return { ...box, band, isSource, path };
    }),
  };
}
