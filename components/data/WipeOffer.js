import { useState } from "react";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";
import WipeForm from "./WipeForm";

/** The last resort when the data cannot be reached. */
export default function WipeOffer() {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind="danger" label="Wipe and start again" onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title="Wipe all data?"
          message="Every entry on this device is deleted for good. If you have an export, you can restore it afterwards."
          onCancel={() => setAsking(false)}
        >
          <WipeForm />
        </Dialog>
      )}
    </>
  );
}
