import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";

import { implementCommand } from "../../platform/http/command";
import { implementRoute } from "../../platform/http/endpoint";
import type { ServerModule } from "../../platform/server-module";
import { createJob } from "./create-job";
import { deleteJob } from "./delete-job";
import { getJob } from "./get-job";
import { getJobCompany } from "./get-job-company";
import { listJobActivity } from "./list-job-activity";
import { listJobs } from "./list-jobs";
import { listTeamOptions } from "./list-team-options";
import { transitionJob } from "./transition-job";
import { updateJob } from "./update-job";

export const jobsModule: ServerModule = {
  endpoints: [
    implementRoute(jobRoutes.listJobs, listJobs),
    implementRoute(jobRoutes.getJob, getJob),
    implementRoute(jobRoutes.getJobCompany, getJobCompany),
    implementRoute(jobRoutes.listJobActivity, listJobActivity),
    implementRoute(jobRoutes.listTeamOptions, listTeamOptions),
    implementCommand(jobRoutes.createJob, createJob),
    implementCommand(jobRoutes.updateJob, updateJob),
    implementCommand(jobRoutes.deleteJob, deleteJob),
    implementCommand(jobRoutes.transitionJob, transitionJob),
  ],
};
