/** The contents of the mocked keychain. */
export const secureStoreItems = new Map();
