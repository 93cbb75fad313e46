export {
  TabStack as default,
  TAB_STACK_SETTINGS as unstable_settings,
} from "../../../src/navigation/tab-stack";
