/**
 * An independent model of stock and cost, in integers. A quantity is a count of eighths (0.125),
 * and a line is a stack that holds the price in cents of each eighth that is out.
 */
export function createStockModel(materialCount, warehouseCount, openingEighths, openingCents) {
  const stock = Array.from({ length: materialCount }, () =>
    Array(warehouseCount).fill(openingEighths),
  );
  const prices = Array(materialCount).fill(openingCents);
  const stacksByJob = new Map();

  function getStack({ jobIndex, materialIndex, warehouseIndex }) {
    if (!stacksByJob.has(jobIndex)) stacksByJob.set(jobIndex, {});
    return (stacksByJob.get(jobIndex)[`${materialIndex}:${warehouseIndex}`] ??= []);
  }

  function hasStock({ materialIndex, warehouseIndex, eighths }) {
    return stock[materialIndex][warehouseIndex] >= eighths;
  }

  function pullLine(line) {
    stock[line.materialIndex][line.warehouseIndex] -= line.eighths;
    getStack(line).push(...Array(line.eighths).fill(prices[line.materialIndex]));
  }

  function returnLine(line) {
    stock[line.materialIndex][line.warehouseIndex] += line.eighths;
    getStack(line).splice(-line.eighths);
  }

  function getCost(jobIndex) {
    const stacks = Object.values(stacksByJob.get(jobIndex) ?? {});
    const eighthCents = stacks.flat().reduce((sum, cents) => sum + cents, 0);
    return formatCents(Math.floor((eighthCents + 4) / 8));
  }

  const getNetEighths = (line) => getStack(line).length;
  return { stock, prices, hasStock, pullLine, returnLine, getCost, getNetEighths };
}

/** Eighths are exact in binary floating point. */
export function formatEighths(eighths) {
  return String(eighths / 8);
}

export function formatCents(cents) {
  return `${Math.floor(cents / 100)}.${String(cents % 100).padStart(2, "0")}`;
}
