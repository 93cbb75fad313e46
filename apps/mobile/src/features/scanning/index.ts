export { BarcodesSection } from "./components/barcodes-section";
export { MaterialPickerWithScanner } from "./components/material-picker-with-scanner";
export { ScanButton } from "./components/scan-button";
