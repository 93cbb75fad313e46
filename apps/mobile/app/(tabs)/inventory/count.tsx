import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import {
  type StockOperationParams,
  StockOperationScreen,
} from "../../../src/features/stock/stock-operation-screen";

export default function CountStockRoute(): ReactElement {
  const params = useLocalSearchParams<StockOperationParams>();
  return <StockOperationScreen {...params} operation="count" />;
}
