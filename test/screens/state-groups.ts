import { SCREEN_GROUPS } from "./screen-table";

const OFFICE_GROUP_NAMES = ["warehouse manager", "admin"];
const SAMPLE_GROUP_NAMES = [
  "worker",
  "worker on a rejected job",
  "inspector",
  ...OFFICE_GROUP_NAMES,
];
/** Every request except those that restore the session and probe the connection. */
const DATA_REQUEST_URL = /\/api\/(?!auth\/|me$|health$|events$)/;

/** The table's screens again: in a company without data, with a failing server, and offline. */
export const STATE_GROUPS = [
  ...selectGroups(OFFICE_GROUP_NAMES).map(createEmptyGroup),
  ...selectGroups(SAMPLE_GROUP_NAMES).map(createErrorGroup),
  ...selectGroups(SAMPLE_GROUP_NAMES).map(createOfflineGroup),
];

/** Leaves out dialogs and wizard steps, whose buttons need data and a connection. */
function selectGroups(groupNames) {
  return SCREEN_GROUPS.filter(({ name }) => groupNames.includes(name)).map((group) => ({
    ...group,
    screens: group.screens.filter(({ steps }) => steps.length === 0),
  }));
}

function createEmptyGroup(group) {
  // The empty company has only an admin, whose dashboard is in the table already.
  const screens = group.screens.filter(({ path }) => !path.includes("[") && path !== "/dashboard");
  return { ...group, user: "newAdmin", screens: addNameSuffix(screens, "empty") };
}

function createErrorGroup(group) {
  return { ...group, failingUrl: DATA_REQUEST_URL, screens: addNameSuffix(group.screens, "error") };
}

function createOfflineGroup(group) {
  const screens = group.screens.map((screen) => ({ ...screen, steps: [setOffline] }));
  return { ...group, startsEachScreenOnline: true, screens: addNameSuffix(screens, "offline") };
}

/** Does not wait for the offline banner, which screens outside the tabs do not have. */
function setOffline(page) {
  return page.context().setOffline(true);
}

function addNameSuffix(screens, state) {
  return screens.map((screen) => ({ ...screen, name: `${screen.name}--${state}` }));
}
