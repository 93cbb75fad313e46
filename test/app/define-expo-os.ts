// Babel inlines the platform for process.env.EXPO_OS. Files that skip Babel read it at run time.
Object.assign(process.env, { EXPO_OS: process.env.EXPO_OS });
