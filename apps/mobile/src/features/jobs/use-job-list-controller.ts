import { jobRoutes, type JobSummary } from "@ridgeboard/domain/jobs/job-routes";
import type { Sort } from "@ridgeboard/ui/components/data-list";

import { type ApiList, useApiList } from "../../api/use-api-list";
import { useUrlFilters } from "../../navigation/use-url-filters";
import { useUrlSort } from "../../navigation/use-url-sort";
import { useCanCall, useViewer } from "../../state/use-session";
import { getChipFilters, getSelectedChip, type JobChip, listJobChips } from "./job-filters";

interface JobListController {
  readonly list: ApiList<JobSummary>;
  readonly isFiltered: boolean;
  readonly searchText: string;
  readonly setSearchText: (text: string) => void;
  readonly chips: readonly JobChip[];
  readonly selectedChip: JobChip;
  readonly selectChip: (chip: JobChip) => void;
  readonly sort: Sort;
  readonly setSort: (sort: Sort) => void;
  readonly canCreate: boolean;
}

export function useJobListController(): JobListController {
  const viewer = useViewer();
  const { filters, setFilters, searchText, setSearchText } = useUrlFilters(
    jobRoutes.listJobs.query,
  );
  const { sort, setSort } = useUrlSort(jobRoutes.listJobs.query);
  const list = useApiList(jobRoutes.listJobs, { query: filters });
  const canCreate = useCanCall(jobRoutes.createJob);
  const selectedChip = getSelectedChip(filters);

  return {
    list,
    isFiltered: Boolean(filters.q) || selectedChip !== "all",
    searchText,
    setSearchText,
    chips: listJobChips(viewer),
    selectedChip,
    selectChip: (chip) => setFilters(getChipFilters(chip, viewer)),
    sort,
    setSort,
    canCreate,
  };
}
