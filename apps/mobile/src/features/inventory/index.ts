export { MaterialLine } from "./components/material-line";
export { MaterialPicker } from "./components/material-picker";
