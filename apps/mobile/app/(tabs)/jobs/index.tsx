export { JobListScreen as default } from "../../../src/features/jobs/job-list-screen";
