import type { ImportError } from "@ridgeboard/domain/imports/import-schemas";
import type { Column } from "@ridgeboard/ui/components/data-list";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { Table } from "@ridgeboard/ui/components/table";
import { Text } from "@ridgeboard/ui/components/text";
import { useIsWide } from "@ridgeboard/ui/theme";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getFieldErrorText } from "../../../i18n/error-text";
import { useFormat } from "../../../i18n/use-format";
import { describeErrorLocation, describeErrorValue } from "../import-presentation";

export function PreviewErrors({ errors }: { readonly errors: readonly ImportError[] }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormat();
  const columns: Column<ImportError>[] = [
    {
      key: "location",
      title: t("imports.preview.columns.location"),
      render: (error) => describeErrorLocation(t, error),
    },
    {
      key: "value",
      title: t("imports.preview.columns.value"),
      flex: 1.3,
      render: (error) => describeErrorValue(t, formatters, error),
    },
    {
      key: "message",
      title: t("imports.preview.columns.message"),
      flex: 2,
      render: (error) => <ErrorMessage error={error} />,
    },
  ];

  if (useIsWide()) return <Table columns={columns} items={errors} getKey={getErrorKey} />;
  return errors.map((error) => (
    <ListRow
      key={getErrorKey(error)}
      title={describeErrorLocation(t, error)}
      subtitle={describeErrorValue(t, formatters, error)}
    >
      <ErrorMessage error={error} />
    </ListRow>
  ));
}

function ErrorMessage({ error }: { readonly error: ImportError }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" tone="danger">
      {getFieldErrorText(t, error)}
    </Text>
  );
}

function getErrorKey({ row, field }: ImportError): string {
  return `${row} ${field}`;
}
