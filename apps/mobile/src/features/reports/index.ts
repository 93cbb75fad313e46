export { useExportAction } from "./use-export-action";
