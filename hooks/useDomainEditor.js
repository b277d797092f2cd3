import { useState } from "react";
import { useDatabase } from "../context/Session";
import { deleteDomain, saveDomain } from "../storage/blocker";
import { hostInAddress } from "../utils/domains";
import useAction from "./useAction";

export default function useDomainEditor(record, onClose) {
  const db = useDatabase();
  const action = useAction();
  const [domain, setDomain] = useState(record.domain);
  const closeAfter = (task) => action.run(() => task().then(onClose));

  return {
    ...action,
    domain,
    offeredHost: hostInAddress(domain),
    setDomain(text) {
      setDomain(text);
      action.clearError("domain");
    },
    save: () => closeAfter(() => saveDomain(db, { ...record, domain })),
    remove: () => closeAfter(() => deleteDomain(db, record.id)),
  };
}
