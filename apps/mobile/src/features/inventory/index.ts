export { MaterialLine } from "./components/material-line";
export { MaterialPicker } from "./components/material-picker";
export { SuggestionChips } from "./components/suggestion-chips";
export { listStockOperations, type StockOperationName } from "./stock-operations";
export { formatQuantityChange } from "./stock-presentation";
