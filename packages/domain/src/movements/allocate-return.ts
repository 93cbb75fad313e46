import { addDecimals, getSmallerDecimal, isPositive, subtractDecimals } from "../numbers/decimal";
import type { MovementType } from "./movement-schemas";

export interface PricedQuantity {
  readonly quantity: string;
  readonly unitPrice: string;
}

export interface PastMovement extends PricedQuantity {
  readonly type: MovementType;
}

/**
 * Splits a return over the pulls that it reverses, newest first, into one part per price.
 * `history` is one line's movements, oldest first; `quantity` must not exceed their net.
 */
export function allocateReturn(
  history: readonly PastMovement[],
  quantity: string,
): PricedQuantity[] {
  const openPulls: PricedQuantity[] = [];
  for (const movement of history) {
    if (movement.type === "pull") openPulls.push(movement);
    else popQuantity(openPulls, movement.quantity);
  }
  return mergeByPrice(popQuantity(openPulls, quantity));
}

/** Removes `quantity` from the top of the `openPulls` stack and returns the removed parts. */
function popQuantity(openPulls: PricedQuantity[], quantity: string): PricedQuantity[] {
  const removedParts: PricedQuantity[] = [];
  let unallocatedQuantity = quantity;
  while (isPositive(unallocatedQuantity)) {
    const pull = openPulls.pop();
    if (!pull) throw new RangeError(`quantity ${quantity} exceeds the line's net quantity`);

    const removedQuantity = getSmallerDecimal(pull.quantity, unallocatedQuantity);
    const keptQuantity = subtractDecimals(pull.quantity, removedQuantity);
    removedParts.push({ quantity: removedQuantity, unitPrice: pull.unitPrice });
    if (isPositive(keptQuantity)) openPulls.push({ ...pull, quantity: keptQuantity });
    unallocatedQuantity = subtractDecimals(unallocatedQuantity, removedQuantity);
  }
  return removedParts;
}

function mergeByPrice(parts: readonly PricedQuantity[]): PricedQuantity[] {
  const quantityByPrice = new Map<string, string>();
  for (const { quantity, unitPrice } of parts) {
    quantityByPrice.set(unitPrice, addDecimals(quantityByPrice.get(unitPrice) ?? "0", quantity));
  }
  return Array.from(quantityByPrice, ([unitPrice, quantity]) => ({ quantity, unitPrice }));
}
