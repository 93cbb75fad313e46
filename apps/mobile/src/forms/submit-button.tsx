import type { ButtonProps } from "@ridgeboard/ui/components/button";
import type { ReactElement } from "react";

import { WriteButton } from "../components/write-button";
import type { FormStatus } from "./use-schema-form";

interface SubmitButtonProps extends Omit<ButtonProps, "isBusy" | "onPress"> {
  readonly form: FormStatus;
}

export function SubmitButton({ form, ...props }: SubmitButtonProps): ReactElement {
  return <WriteButton {...props} isBusy={form.isSubmitting} onPress={form.submit} />;
}
