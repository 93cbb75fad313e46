export { OpenPunchItemsBanner } from "./components/open-punch-items-banner";
export { PunchListSummary } from "./components/punch-list-summary";
export { QcHistoryLink } from "./components/qc-history-link";
export { usePunchList } from "./use-qc-reviews";
