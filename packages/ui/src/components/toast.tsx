export { useToast } from "../internal/toast-host";
