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
}
