import { useStore } from "zustand";
import type { LockState } from "~/lock/app-lock";
import { useCore } from "./use-core";

export function useLockState<Part>(select: (state: LockState) => Part): Part {
  return useStore(useCore().lock.state, select);
}

/** Tells whether App lock is shut. The screens beneath it stay mounted, and must not take the keyboard or open anything. */
export function useLocked(): boolean {
  return useLockState(({ phase }) => phase !== "off" && phase !== "open");
}
