export { PrintLabelButton } from "./components/print-label-button";
export { usePrintLabelsAction } from "./use-print-labels-action";
