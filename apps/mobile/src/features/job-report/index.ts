export { JobReportDialog } from "./components/job-report-dialog";
