import type { JobEvent } from "@ridgeboard/domain/jobs/job-activity";
import type { JobStatus } from "@ridgeboard/domain/jobs/job-rules";
import type { Generated, GeneratedAlways } from "kysely";

export interface JobsTables {
  jobs: {
    id: Generated<string>;
    companyId: string;
    number: number;
    title: string;
    address: string;
    customerName: string;
    customerPhone: Generated<string>;
    plannedStart: string;
    status: Generated<JobStatus>;
    wasRejected: Generated<boolean>;
    warehouseIds: string[];
    memberIds: string[];
    exactCost: GeneratedAlways<string>;
    cost: GeneratedAlways<string>;
    version: Generated<number>;
    searchText: string;
    archived: Generated<boolean>;
    createdBy: string;
    createdAt: Generated<string>;
    updatedAt: Generated<string>;
  };
  jobMembers: { companyId: string; jobId: string; userId: string };
  jobActivity: {
    id: GeneratedAlways<string>;
    companyId: string;
    jobId: string;
    actorId: string;
    kind: JobEvent["kind"];
    payload: JobEvent["payload"];
    at: Generated<string>;
  };
  jobTotals: {
    companyId: string;
    shard: number;
    jobCount: number;
    completedCount: number;
    cost: string;
  };
}
