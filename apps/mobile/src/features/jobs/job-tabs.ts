import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import type { ComponentType } from "react";

import { JobDocumentsTab } from "../documents";
import { JobMaterialsTab } from "../job-materials";
import { JobActivityTab } from "./components/job-activity-tab";
import { JobTeamTab } from "./components/job-team-tab";

/** A tab's key is its `tab` URL parameter and its label's key under `jobs.detail.tabs`. */
export const JOB_TABS = [
  { key: "materials", Content: JobMaterialsTab },
  { key: "team", Content: JobTeamTab },
  { key: "activity", Content: JobActivityTab },
  { key: "documents", Content: JobDocumentsTab },
] as const satisfies readonly { key: string; Content: ComponentType<{ readonly job: Job }> }[];
