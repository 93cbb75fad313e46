export { useToast } from "../internal/overlays/toast-host";
