import { createContext, useContext, useState } from "react";

const LastSavedContext = createContext(null);

/** The event that was just logged, and its setter, for Home to offer Undo and Thought check. */
export const useLastSaved = () => useContext(LastSavedContext);

export default function LastSavedProvider({ children }) {
  return <LastSavedContext value={useState(null)}>{children}</LastSavedContext>;
}
