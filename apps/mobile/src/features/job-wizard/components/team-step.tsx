import { MAX_SEARCH_LENGTH } from "@ridgeboard/domain/api/pagination";
import { jobRoutes, type TeamMember } from "@ridgeboard/domain/jobs/job-routes";
import { Avatar } from "@ridgeboard/ui/components/avatar";
import { ChoiceRow } from "@ridgeboard/ui/components/choice-row";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { Field } from "@ridgeboard/ui/components/field";
import { SearchField } from "@ridgeboard/ui/components/search-field";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useApiList } from "../../../api/use-api-list";
import { useDebouncedSearch } from "../../../api/use-debounced-search";
import { QueryState } from "../../../components/query-state";
import { ShowMoreButton } from "../../../components/show-more-button";
import { useFormField } from "../../../forms/use-form-field";
import { describeMemberRole } from "../../jobs";
import { mergeById, toggleId } from "../job-form";
import type { WizardStepProps } from "../wizard-step-props";

export function TeamStep({ form }: WizardStepProps): ReactElement {
  const { t } = useTranslation();
  const memberIds = useFormField(form, "memberIds");
  const knownMembers = useFormField(form, "knownMembers");
  const selectedMembers = knownMembers.value.filter(({ id }) => memberIds.value.includes(id));
  // Listed first. They change only with the search, so that no row moves under a finger.
  const [pinnedMembers, setPinnedMembers] = useState(selectedMembers);
  const [searchText, setSearchText] = useState("");
  const q = useDebouncedSearch(searchText);
  const list = useApiList(jobRoutes.listTeamOptions, { query: { q } });

  function changeSearchText(text: string): void {
    setSearchText(text);
    setPinnedMembers(selectedMembers);
  }

  function toggleMember(member: TeamMember): void {
    knownMembers.onChange(mergeById(knownMembers.value, [member]));
    memberIds.onChange(toggleId(memberIds.value, member.id));
  }

  return (
    <>
      <Field
        label={t("jobs.fields.memberIds")}
        isLabelHidden
        hint={t("jobs.wizard.team.selectedCount", { count: memberIds.value.length })}
        error={memberIds.error}
      >
        <SearchField
          label={t("jobs.wizard.team.search")}
          maxLength={MAX_SEARCH_LENGTH}
          value={searchText}
          onChangeText={changeSearchText}
        />
      </Field>
      <QueryState query={list}>
        {(members) => (
          <View role="group" aria-label={t("jobs.fields.memberIds")} className="gap-2">
            {members.length === 0 && (
              <EmptyState icon="search" tone="neutral" title={t("common.actions.noResults")} />
            )}
            {mergeById(q ? [] : pinnedMembers, members).map((member) => (
              <ChoiceRow
                key={member.id}
                kind="checkbox"
                leading={<Avatar name={member.displayName} />}
                label={member.displayName}
                description={describeMemberRole(t, member)}
                isSelected={memberIds.value.includes(member.id)}
                onPress={() => toggleMember(member)}
              />
            ))}
            <ShowMoreButton list={list} />
          </View>
        )}
      </QueryState>
    </>
  );
}
