import type { Writable } from "node:stream";

import type { RoleRights } from "@ridgeboard/domain/permissions/permissions";

import type { Change } from "./change-bus";

export interface Listener {
  readonly userId: string;
  readonly sessionId: string;
  readonly companyId: string;
  readonly stream: Writable;
  role: RoleRights;
}

type ListenerIndex = Map<string, Set<Listener>>;

/** The open event streams of this process, indexed by company and by user. */
export class ListenerRegistry {
  private readonly listenersByCompany: ListenerIndex = new Map();
  private readonly listenersByUser: ListenerIndex = new Map();

  addListener(listener: Listener): void {
    addToIndex(this.listenersByCompany, listener.companyId, listener);
    addToIndex(this.listenersByUser, listener.userId, listener);
  }

  removeListener(listener: Listener): void {
    removeFromIndex(this.listenersByCompany, listener.companyId, listener);
    removeFromIndex(this.listenersByUser, listener.userId, listener);
  }

  getAllListeners(): Listener[] {
    return [...this.listenersByCompany.values()].flatMap((listeners) => [...listeners]);
  }

  getSessionListeners(userId: string, sessionId: string): Listener[] {
    const listeners = [...(this.listenersByUser.get(userId) ?? [])];
    return listeners.filter((listener) => listener.sessionId === sessionId);
  }

  getRecipients({ userId, companyId }: Change): Listener[] {
    if (userId) return [...(this.listenersByUser.get(userId) ?? [])];
    return companyId ? [...(this.listenersByCompany.get(companyId) ?? [])] : [];
  }
}

function addToIndex(index: ListenerIndex, key: string, listener: Listener): void {
  index.set(key, (index.get(key) ?? new Set<Listener>()).add(listener));
}

function removeFromIndex(index: ListenerIndex, key: string, listener: Listener): void {
  const listeners = index.get(key);
  listeners?.delete(listener);
  if (listeners?.size === 0) index.delete(key);
}
