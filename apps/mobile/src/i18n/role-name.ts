export { getRoleName } from "@ridgeboard/locales/role-name";
