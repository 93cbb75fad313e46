const PERMISSIONS = {
  granted: { status: "granted", canAskAgain: true },
  requestable: { status: "undetermined", canAskAgain: true },
  denied: { status: "denied", canAskAgain: false },
};

const tapListeners = new Set();
const taskExecutors = new Map();
let lastResponse = null;

/** The state behind the mocks of expo-notifications, expo-background-task and expo-task-manager. */
export const notificationSystem = {
  reset() {
    lastResponse = null;
    Object.assign(notificationSystem, {
      permission: "granted",
      promptAnswer: "granted",
      promptCount: 0,
      displayedRequests: [],
      registeredTaskNames: new Set(),
    });
  },
  tapNotification(request) {
    const response = { notification: { request } };
    lastResponse = response;
    for (const listener of tapListeners) listener(response);
  },
  runBackgroundTasks() {
    const names = [...notificationSystem.registeredTaskNames];
    return Promise.all(names.map((name) => taskExecutors.get(name)()));
  },
};

export const expoNotificationsMock = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler() {},
  async setNotificationChannelAsync() {},
  getPermissionsAsync: async () => PERMISSIONS[notificationSystem.permission],
  async requestPermissionsAsync() {
    notificationSystem.promptCount += 1;
    notificationSystem.permission = notificationSystem.promptAnswer;
    return PERMISSIONS[notificationSystem.permission];
  },
  async scheduleNotificationAsync(request) {
    notificationSystem.displayedRequests.push(request);
  },
  async dismissAllNotificationsAsync() {
    notificationSystem.displayedRequests = [];
  },
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse() {
    lastResponse = null;
  },
};

export const expoBackgroundTaskMock = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name) => void notificationSystem.registeredTaskNames.add(name),
  unregisterTaskAsync: async (name) => void notificationSystem.registeredTaskNames.delete(name),
};

export const expoTaskManagerMock = {
  defineTask: (name, executor) => void taskExecutors.set(name, executor),
};
