import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { CheckoutScreen } from "../../../../src/features/equipment/checkout-screen";

export default function CheckoutRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CheckoutScreen key={id} equipmentId={id} />;
}
